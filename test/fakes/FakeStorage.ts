import type { KeyValueStorage } from '@/services/keyValueStorage';

export class FakeStorage implements KeyValueStorage {
  values = new Map<string, string>();
  isFull = false;

  getItem = async (key: string) => this.values.get(key) ?? null;
  getAllKeys = async () => [...this.values.keys()];
  removeItem = async (key: string) => void this.values.delete(key);
  setItem = async (key: string, value: string) => {
    if (this.isFull) throw new Error('database or disk is full');
    this.values.set(key, value);
  };
}
