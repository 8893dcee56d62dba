import { Image, type ImageContentFit, type ImageProps } from 'expo-image';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { resolveUrl } from '@/services/apiConnection';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/network/networkSlice';

import { Icon } from './Icon';

interface RemoteImageProps
  extends
    Pick<ViewProps, 'className' | 'style'>,
    Pick<ImageProps, 'allowDownscaling' | 'blurRadius' | 'onLoad'> {
  /** A catalogue URL or a local URI. */
  url: string | null | undefined;
  /** A smaller version, shown while `url` loads and whenever it cannot. */
  thumbUrl?: string | null;
  /** Sent with the requests for both URLs. */
  headers?: Record<string, string>;
  /** The accessible description. Without it the image is decorative. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Shown when there is no image to display. */
  placeholder?: ReactNode;
}

/** Shows the copy that is stored on the phone when there is one. */
export function RemoteImage({
  url,
  thumbUrl,
  headers,
  label,
  contentFit = 'cover',
  placeholder = <Icon name="image-outline" size={28} color="inactive" />,
  className = '',
  style,
  ...imageProps
}: RemoteImageProps): ReactElement {
  const { api, fileCache } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  // A failure holds only for the connection state in which it happened.
  const [failures, setFailures] = useState<{ uri: string; isOnline: boolean }[]>([]);

  const [uri, thumbUri] = [url, thumbUrl]
    .flatMap((it) => (it ? (fileCache.getLocalUri(it) ?? resolveUrl(api.origin, it)) : []))
    .filter(
      (it) => !failures.some((failure) => failure.uri === it && failure.isOnline === isOnline),
    );
  // A browser fetches a source with headers again whenever the object changes.
  const source = useMemo(() => ({ uri, headers }), [headers, uri]);
  const thumbSource = useMemo(() => ({ uri: thumbUri, headers }), [headers, thumbUri]);

  return (
    <View className={`items-center justify-center overflow-hidden ${className}`} style={style}>
      {uri ? (
        <Image
          // A browser reports no second error for a placeholder that becomes the source.
          key={failures.length}
          {...imageProps}
          source={source}
          placeholder={thumbUri ? thumbSource : undefined}
          recyclingKey={url}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          accessibilityLabel={label ?? ''}
          accessible={label !== undefined}
          onError={() => setFailures([...failures, { uri, isOnline }])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        placeholder
      )}
    </View>
  );
}
