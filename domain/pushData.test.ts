import { parsePushData } from './pushData';

test.each([
  { type: 'news', newsItemId: 'spring' },
  { type: 'message', conversationId: 'c1' },
])('reads %j', (data) => {
  expect(parsePushData(data)).toEqual(data);
});

test.each([undefined, null, 'news', { type: 'news' }, { type: 'survey', newsItemId: 'spring' }])(
  'ignores %j',
  (data) => {
    expect(parsePushData(data)).toBeNull();
  },
);
