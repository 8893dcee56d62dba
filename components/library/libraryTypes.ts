import type { LibraryItemType } from '@/store/api/generated/publicApi';
import type { Hue } from '@/theme';

import type { IconName } from '../common/Icon';

export type LibraryFilter = LibraryItemType | 'all';

/** In the order of the filter row. */
export const FILTER_STYLES: Record<LibraryFilter, { icon: IconName; hue: Hue }> = {
  all: { icon: 'grid', hue: 'primary' },
  infographic: { icon: 'image', hue: 'purple' },
  testimonial: { icon: 'chatbubble-ellipses', hue: 'orange' },
  video: { icon: 'videocam', hue: 'red' },
  technical: { icon: 'document-text', hue: 'blue' },
  trial: { icon: 'flask', hue: 'green' },
};
