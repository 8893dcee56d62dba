import type { LibraryItemResponse, LibraryItemType } from '@/store/api/generated/publicApi';

export type Viewer = 'video' | 'image' | 'document';

const EXTENSION_PATTERNS: [Viewer, RegExp][] = [
  ['video', /\.(mp4|m4v|mov|webm|m3u8)$/i],
  ['image', /\.(jpe?g|png|webp|gif|avif|svg)$/i],
  ['document', /\.pdf$/i],
];

const VIEWERS_BY_TYPE: Record<LibraryItemType, Viewer> = {
  infographic: 'image',
  testimonial: 'video',
  video: 'video',
  technical: 'document',
  trial: 'document',
};

/** The file's extension decides, since any type may be in any format; without one, the type. */
export function selectViewer({ url, type }: Pick<LibraryItemResponse, 'url' | 'type'>): Viewer {
  const path = url.replace(/[?#].*/, '');
  return EXTENSION_PATTERNS.find(([, pattern]) => pattern.test(path))?.[0] ?? VIEWERS_BY_TYPE[type];
}
