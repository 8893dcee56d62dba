import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaFailure } from '@/services/mediaPicker';

import { Notice } from '../common/Notice';

import { PermissionNotice } from './PermissionNotice';

/** Explains the `failure` of `useMediaCapture`. */
export function MediaFailureNotice({ failure }: { failure?: MediaFailure }): ReactElement | null {
  const { t } = useTranslation();
  if (failure === undefined) return null;
  if (failure === 'camera_denied') return <PermissionNotice source="camera" />;
  if (failure === 'gallery_denied') return <PermissionNotice source="gallery" />;
  return <Notice tone="error" message={t(`media.failures.${failure}`)} />;
}
