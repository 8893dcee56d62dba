import { linking } from './linking';

function getPath(name: string, params: object) {
  return linking.getPathFromState({ routes: [{ name, params }] }, linking.config);
}

test('a draft stays out of the address', () => {
  const params = { conversationId: 'c1', draftText: 'Why? My leaves', draftPhotoUri: 'blob:x' };

  expect(getPath('Conversation', params)).toBe('/conversation/c1');
});

test.each(['blob:https://app.test/1', 'https://api.test/api/v1/media/1?signature=abc'])(
  'the attachment URL %s stays out of the address',
  (url) => expect(getPath('Video', { url, title: 'Video' })).toBe('/video?title=Video'),
);

test('a catalogue file stays in the address', () => {
  const params = { url: '/files/sheet.pdf?v=2', title: 'N & K + B' };

  const { searchParams } = new URL(getPath('Document', params), 'https://app.test');

  expect(Object.fromEntries(searchParams)).toEqual(params);
});
