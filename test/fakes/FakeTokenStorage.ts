import type { TokenStorage } from '@/services/tokenStorage';

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  load = async () => this.token;
  save = async (token: string) => void (this.token = token);
  clear = async () => void (this.token = null);
}
