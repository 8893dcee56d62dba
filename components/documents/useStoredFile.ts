import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/network/networkSlice';
import { downloadDocument } from '@/store/offline/downloadDocument';

export interface StoredFile {
  localUri: string;
  base64: string;
}

interface StoredFileState {
  file?: StoredFile;
  hasFailed: boolean;
  retry: () => void;
}

/** Downloads `url` unless it is on the phone, and tries again when the connection returns. */
export function useStoredFile(url: string): StoredFileState {
  const { fileCache } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [file, setFile] = useState<StoredFile>();
  const [retryCount, setRetryCount] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const attempt = `${retryCount} ${isOnline}`;

  useEffect(() => {
    if (file) return;
    dispatch(downloadDocument(url))
      .then(async (localUri) => setFile({ localUri, base64: await fileCache.readBase64(localUri) }))
      .catch(() => setFailedAttempt(attempt));
  }, [attempt, dispatch, file, fileCache, url]);

  return { file, hasFailed: failedAttempt === attempt, retry: () => setRetryCount(retryCount + 1) };
}
