import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n/useErrorMessage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { fetchSignedUrls, getAttachmentUrls } from '@/store/chat/mediaUrls';
import { useAppDispatch } from '@/store/hooks';

import { showToast } from '../common/Toast';
import { ImageViewer } from '../media/ImageViewer';
import type { GalleryImage } from '../media/ZoomableImage';

import type { TimelineItem } from './timeline';
import { usePrivateMediaHeaders } from './useMediaSource';

interface MediaViewer {
  /** Shows the message's photos, or plays its video, on the full screen. */
  openMedia(item: TimelineItem, index: number): Promise<void>;
  viewer: ReactNode;
}

export function useMediaViewer(): MediaViewer {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const headers = usePrivateMediaHeaders();
  const [gallery, setGallery] = useState<{ images: GalleryImage[]; initialIndex: number }>();

  async function getSources({ kind, message }: TimelineItem): Promise<GalleryImage[]> {
    if (kind === 'unsent') return dispatch(getAttachmentUrls(message.attachments));
    // A browser's video element sends no headers. Photos keep the URLs that the image cache knows.
    if (message.media[0]?.type === 'video') return dispatch(fetchSignedUrls(message));
    return message.media.map(({ url, thumbUrl }) => ({ url, thumbUrl, headers }));
  }

  async function openMedia(item: TimelineItem, index: number): Promise<void> {
    const media = item.kind === 'stored' ? item.message.media : item.message.attachments;
    try {
      const sources = await getSources(item);
      if (media[index]?.type === 'photo') {
        setGallery({ images: sources, initialIndex: index });
      } else {
        const url = sources[index]?.url ?? '';
        navigation.navigate('Video', { url, title: t('chat.media.video') });
      }
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return {
    openMedia,
    viewer: gallery && <ImageViewer {...gallery} isVisible onClose={() => setGallery(undefined)} />,
  };
}
