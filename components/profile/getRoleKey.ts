import type { Profession, UserResponse } from '@/store/api/generated/accountApi';

/** The translation key of what `user` does. A representative's profession is not shown. */
export function getRoleKey(
  user: UserResponse,
): 'chat.representative' | `auth.professions.${Profession}` {
  return user.role === 'rep' ? 'chat.representative' : `auth.professions.${user.profession}`;
}
