export type PushData =
  { type: 'news'; newsItemId: string } | { type: 'message'; conversationId: string };

/** Returns null for data that this version of the app does not know. */
export function parsePushData(data: unknown): PushData | null {
  const { type, newsItemId, conversationId } = (data ?? {}) as Record<string, unknown>;
  if (type === 'news' && typeof newsItemId === 'string') return { type, newsItemId };
  if (type === 'message' && typeof conversationId === 'string') return { type, conversationId };
  return null;
}
