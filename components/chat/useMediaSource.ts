import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { resolveUrl } from '@/services/apiConnection';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session/sessionSlice';

export function usePrivateMediaHeaders(): Record<string, string> {
  const token = useAppSelector(selectToken);
  return useMemo(() => ({ Authorization: `Bearer ${token}` }), [token]);
}

/** A private image on the server. Its URL is stable, so the image cache serves it offline. */
export function usePrivateImageSource(url: string): ImageSource {
  const { api } = useServices();
  const headers = usePrivateMediaHeaders();
  return useMemo(() => ({ uri: resolveUrl(api.origin, url), headers }), [api.origin, headers, url]);
}

/** The URI of a file in the attachment store; null until it is known, or if the file is gone. */
export function useAttachmentUri(fileName: string): string | null {
  const { attachments } = useServices();
  const [resolved, setResolved] = useState<{ fileName: string; uri: string | null }>();
  useEffect(() => {
    attachments.getUri(fileName).then(
      (uri) => setResolved({ fileName, uri }),
      () => setResolved({ fileName, uri: null }),
    );
  }, [attachments, fileName]);
  return resolved?.fileName === fileName ? resolved.uri : null;
}
