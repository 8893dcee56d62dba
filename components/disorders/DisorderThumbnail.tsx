import type { ReactElement } from 'react';

import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { RemoteImage } from '../common/RemoteImage';

import { OrganPictogram } from './OrganPictogram';

interface DisorderThumbnailProps {
  disorder: DisorderResponse;
  /** Gives the thumbnail its size. */
  className: string;
  pictogramSize?: number;
}

/** The disorder's first image, or else a plant with its first organ highlighted. */
export function DisorderThumbnail({
  disorder: { images, organs },
  className,
  pictogramSize = 36,
}: DisorderThumbnailProps): ReactElement {
  return (
    <RemoteImage
      url={images[0]?.thumbUrl ?? images[0]?.url}
      placeholder={<OrganPictogram organ={organs[0]} size={pictogramSize} />}
      className={`bg-specimen ${className}`}
    />
  );
}
