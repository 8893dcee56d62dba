import { signIn } from '@/test/accounts';
import { createEnvironment } from '@/test/environment';
import { buildMessage } from '@/test/factories/chat';
import { flushPendingWork, openTestStore } from '@/test/openTestStore';

import { messageReceived, selectThread } from './chatSlice';

test.each(['葉', '"'])(
  'a history full of %s is stored in under 1 MB, with the latest thread',
  async (character) => {
    const environment = createEnvironment();
    signIn(environment);
    const store = await openTestStore(environment);

    for (let index = 0; index < 20 * 30; index += 1) {
      const message = buildMessage({
        conversationId: `conversation-${Math.floor(index / 30)}`,
        sequence: (index % 30) + 1,
        text: character.repeat(2000),
        createdAt: new Date(index * 1000).toISOString(),
      });
      store.dispatch(messageReceived({ message }));
    }
    await flushPendingWork();

    const storedValue = String(environment.services.storage.values.get('persist:chat'));
    expect(Buffer.byteLength(storedValue)).toBeLessThan(1_000_000);
    const restoredState = (await openTestStore(environment)).getState();
    expect(selectThread(restoredState, 'conversation-19')?.messages).toHaveLength(30);
  },
);
