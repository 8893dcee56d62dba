import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n/useErrorMessage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { fetchSignedUrls, getAttachmentUrls, type MediaUrls } from '@/store/chat/mediaUrls';
import { useAppDispatch } from '@/store/hooks';

import { showToast } from '../common/Toast';
import { ImageViewer } from '../media/ImageViewer';

import type { TimelineItem } from './timeline';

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
  const [gallery, setGallery] = useState<{ images: MediaUrls[]; initialIndex: number }>();

  async function openMedia({ kind, message }: TimelineItem, index: number): Promise<void> {
    const media = kind === 'stored' ? message.media : message.attachments;
    try {
      const urls = await dispatch(
        kind === 'stored' ? fetchSignedUrls(message) : getAttachmentUrls(message.attachments),
      );
      if (media[index]?.type === 'photo') setGallery({ images: urls, initialIndex: index });
      else
        navigation.navigate('Video', { url: urls[index]?.url ?? '', title: t('chat.media.video') });
    } catch (error) {
      showToast(getErrorMessage(error));
    }
  }

  return {
    openMedia,
    viewer: gallery && <ImageViewer {...gallery} isVisible onClose={() => setGallery(undefined)} />,
  };
}
