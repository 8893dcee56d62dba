import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ViewerEvent } from '@/pdf-viewer/protocol';
import { useServices } from '@/services/ServicesContext';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';
import { showToast } from '../common/Toast';

import { PdfView } from './PdfView';
import type { StoredFile } from './useStoredFile';

export const PAGE_SKELETON = { rowCount: 2, rowHeight: 480 };

export function DocumentViewer({ file, title }: { file: StoredFile; title: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [lastEvent, setLastEvent] = useState<ViewerEvent>();

  function openInSystemViewer(): void {
    sharing.previewFile(file.localUri).catch(() => showToast(t('documents.noOtherApp')));
  }

  if (lastEvent === 'failed') {
    return (
      <EmptyState
        art="documents"
        title={t('documents.unreadable.title')}
        message={t('documents.unreadable.message')}
      >
        <Button
          label={t('documents.openElsewhere')}
          icon="open-outline"
          onPress={openInSystemViewer}
        />
      </EmptyState>
    );
  }
  return (
    <View className="flex-1 overflow-hidden">
      <PdfView title={title} base64={file.base64} onEvent={setLastEvent} />
      {lastEvent !== 'displayed' && (
        <View className="absolute inset-0 bg-white">
          <Skeleton {...PAGE_SKELETON} />
        </View>
      )}
    </View>
  );
}
