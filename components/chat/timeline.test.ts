import { buildMessage } from '@/test/factories/chat';

import { buildTimeline } from './timeline';

test("a day starts at the phone's midnight, not UTC's", () => {
  const times = ['2026-07-01T10:00:00Z', '2026-07-01T22:30:00Z', '2026-07-01T23:30:00Z'];
  const messages = times.map((createdAt) => buildMessage({ createdAt }));

  expect(buildTimeline(messages, []).map(({ startsDay }) => startsDay)).toEqual([
    true,
    false,
    true,
  ]);
});
