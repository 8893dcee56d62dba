import moment from 'moment';

import type { MessageResponse } from '@/store/api/generated/accountApi';
import type { OutboxMessage } from '@/store/outbox/types';

type TimelineMessage =
  { kind: 'stored'; message: MessageResponse } | { kind: 'unsent'; message: OutboxMessage };

export type TimelineItem = TimelineMessage & { startsDay: boolean };

/** Stored messages in the server's order, then unsent ones. Days are those of the phone. */
export function buildTimeline(
  storedMessages: readonly MessageResponse[],
  unsentMessages: readonly OutboxMessage[],
): TimelineItem[] {
  const items: TimelineMessage[] = [
    ...storedMessages.map((message) => ({ kind: 'stored' as const, message })),
    ...unsentMessages.map((message) => ({ kind: 'unsent' as const, message })),
  ];
  // An unsent message can be older than a reply above it; it then starts no day.
  return items.map((item, index) => {
    const previous = items[index - 1]?.message;
    const startsDay =
      !previous || moment(item.message.createdAt).isAfter(previous.createdAt, 'day');
    return { ...item, startsDay };
  });
}
