import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import { useServices } from '@/services/ServicesContext';
import { selectHasCacheWriteFailed } from '@/store/cache/cacheStatusSlice';
import { useAppSelector } from '@/store/hooks';
import { selectOfflineState } from '@/store/offline/offlineSlice';
import type { Hue } from '@/theme';

import type { IconName } from '../common/Icon';

const APPEARANCES = {
  syncing: { icon: 'cloud-download-outline', hue: 'blue' },
  complete: { icon: 'cloud-done-outline', hue: 'green' },
  withoutFullImages: { icon: 'cloud-done-outline', hue: 'green' },
  withoutFiles: { icon: 'cloud-outline', hue: 'slate' },
  interrupted: { icon: 'cloud-offline-outline', hue: 'yellow' },
  storageFull: { icon: 'alert-circle-outline', hue: 'red' },
} satisfies Record<string, { icon: IconName; hue: Hue }>;

export interface OfflineSummary {
  icon: IconName;
  hue: Hue;
  title: string;
  /** One line: the progress, or the time and size. */
  detail: string;
  explanation: string;
  /** From 0 to 1 while a sync runs, otherwise null. */
  progressFraction: number | null;
}

export function useOfflineSummary(): OfflineSummary {
  const { t } = useTranslation();
  const { formatFileSize, formatTimestamp } = useFormat();
  const { fileCache } = useServices();
  const { outcome, progress, refreshedAt } = useAppSelector(selectOfflineState);
  const hasWriteFailed = useAppSelector(selectHasCacheWriteFailed);

  const restingStatus = hasWriteFailed ? 'storageFull' : (outcome ?? 'interrupted');
  const status = progress ? 'syncing' : restingStatus;

  function getDetail(): string {
    if (progress?.totalCount) return t('offline.progress', progress);
    if (refreshedAt === null) return t('offline.nothingSaved');
    return t('offline.savedAt', {
      time: formatTimestamp(refreshedAt),
      size: formatFileSize(fileCache.getTotalBytes() / 1000),
    });
  }

  return {
    ...APPEARANCES[status],
    title: t(`offline.status.${status}.title`),
    detail: getDetail(),
    explanation: t(`offline.status.${status}.explanation`),
    progressFraction: progress && progress.completedCount / Math.max(progress.totalCount, 1),
  };
}
