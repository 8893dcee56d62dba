import { FakeStorage } from '@/test/fakes/FakeStorage';

import { createRetryingStorage } from './retryingStorage';

test('a read that fails once still returns the stored value', async () => {
  const storage = new FakeStorage();
  storage.values.set('persist:outbox', 'unsent');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));

  const value = createRetryingStorage(storage, jest.fn()).getItem('persist:outbox');
  await jest.runAllTimersAsync();

  expect(await value).toBe('unsent');
});
