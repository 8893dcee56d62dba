/** Validates the API address of a release build. */
export function parseApiOrigin(apiUrl: string | undefined): string {
  const origin = (apiUrl ?? '').trim().replace(/\/+$/, '');
  if (!/^https:\/\/\S+$/.test(origin)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${origin}"`);
  }
  return origin;
}
