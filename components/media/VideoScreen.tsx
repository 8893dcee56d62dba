import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/navigation/routes';
import { usePageTitle } from '@/navigation/usePageTitle';
import { resolveUrl } from '@/services/apiConnection';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/network/networkSlice';

import { BackButton } from '../common/BackButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { LightStatusBar } from '../common/StatusBarProvider';
import { Text } from '../common/Text';
import { useBottomPadding } from '../common/useBottomPadding';
import { WithdrawnState } from '../common/WithdrawnState';

import { VideoFailure } from './VideoFailure';
import { VideoPlayer } from './VideoPlayer';

export function VideoScreen({ route }: ScreenProps<'Video'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const isFocused = useIsFocused();
  const paddingBottom = useBottomPadding();
  const [failure, setFailure] = useState<{ wasOnline: boolean } | null>(null);

  // A link can open this route without parameters.
  const uri = resolveUrl(api.origin, route.params?.url ?? '');
  const title = route.params?.title || t('media.video.title');
  const isExternal = /^https?:/.test(uri) && !uri.startsWith(`${api.origin}/`);
  // A failure while offline ends when the connection returns.
  const hasFailed = failure !== null && (failure.wasOnline || !isOnline);
  usePageTitle(title);

  if (!uri || hasFailed) {
    return (
      <Screen>
        <ScreenHeader title={title} />
        {uri ? (
          <VideoFailure
            isOnline={isOnline}
            externalUrl={isExternal ? uri : undefined}
            onRetry={() => setFailure(null)}
          />
        ) : (
          <WithdrawnState />
        )}
      </Screen>
    );
  }

  return (
    <Screen background="inverse">
      <View className="flex-row items-center gap-3 px-gutter py-2">
        <BackButton surface="onDark" />
        <Text role="heading" variant="label" color="white" numberOfLines={2} className="flex-1">
          {title}
        </Text>
      </View>
      {isFocused && (
        <View className="flex-1" style={{ paddingBottom }}>
          <LightStatusBar />
          <VideoPlayer uri={uri} onError={() => setFailure({ wasOnline: isOnline })} />
        </View>
      )}
    </Screen>
  );
}
