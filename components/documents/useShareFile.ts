import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { downloadDocument } from '@/store/offline/downloadDocument';

import { showToast } from '../common/Toast';

/** Returns the function that opens the share sheet for a document, downloading it if needed. */
export function useShareFile(): (url: string, title: string) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const dispatch = useAppDispatch();

  return async (url, title) => {
    try {
      await sharing.shareFile(await dispatch(downloadDocument(url)), title);
    } catch {
      showToast(t('documents.shareFailed'));
    }
  };
}
