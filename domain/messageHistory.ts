/** A conversation numbers its messages 1, 2, 3..., which gives their order and reveals gaps. */
interface Sequenced {
  sequence: number;
}

/** The union of both lists in ascending sequence, with one copy of each message. */
export function mergeMessages<Message extends Sequenced>(
  stored: readonly Message[],
  received: readonly Message[],
): Message[] {
  const bySequence = new Map([...stored, ...received].map((it) => [it.sequence, it]));
  return [...bySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Merges a page and drops what lies beyond a gap below it, so that paging back skips nothing. */
export function mergePage<Message extends Sequenced>(
  stored: readonly Message[],
  page: readonly Message[],
): Message[] {
  const merged = mergeMessages(stored, page);
  const sequences = new Set(merged.map(({ sequence }) => sequence));
  let firstSequence = page[0]?.sequence ?? 1;
  while (sequences.has(firstSequence - 1)) firstSequence -= 1;
  return merged.filter(({ sequence }) => sequence >= firstSequence);
}

/** The number of messages missing between the first of `messages` and `lastSequence`. */
export function countMissingMessages(messages: readonly Sequenced[], lastSequence: number): number {
  return lastSequence - (messages[0]?.sequence ?? 1) + 1 - messages.length;
}
