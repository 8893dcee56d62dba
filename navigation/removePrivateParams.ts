import { UPLOAD_PATH } from '@/services/mediaUploader';

const DRAFT_PARAMS = ['draftText', 'draftPhotoUri'];

/** A local file, or a signed link to a conversation's attachment. */
function isPrivateUrl(url: string): boolean {
  return /^(blob|data|file):/.test(url) || url.includes(`${UPLOAD_PATH}/`);
}

/** `path` without the query parameters that must not reach the address bar or browser history. */
export function removePrivateParams(path: string): string {
  const [pathname = '', query] = path.split('?');
  const publicParams = [...new URLSearchParams(query)].filter(
    ([name, value]) => !DRAFT_PARAMS.includes(name) && !isPrivateUrl(value),
  );
  return publicParams.length > 0 ? `${pathname}?${new URLSearchParams(publicParams)}` : pathname;
}
