import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const STORED_FILE_PREFIX = '/files/';

/**
 * A stored file's name is already a content hash. Any other URL is hashed, keeping its extension,
 * from which the system infers the file type.
 */
export function getCacheFileName(url: string): string {
  if (url.startsWith(STORED_FILE_PREFIX)) return url.slice(STORED_FILE_PREFIX.length);
  const extension = /\.\w{2,4}(?=$|[?#])/.exec(url)?.[0] ?? '';
  return bytesToHex(md5(utf8ToBytes(url))) + extension;
}
