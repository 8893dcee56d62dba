import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar as ProgressBar } from 'react-native-progress';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/network/networkSlice';
import { clearRequested, downloadRequested } from '@/store/offline/offlineSlice';
import { colors, getTintColor } from '@/theme';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { Icon } from '../common/Icon';
import { InfoRow } from '../common/InfoRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

import { useOfflineSummary } from './useOfflineSummary';

const CONTENTS = [
  { key: 'catalogue', icon: 'leaf-outline', hue: 'green' },
  { key: 'images', icon: 'images-outline', hue: 'purple' },
  { key: 'documents', icon: 'shield-checkmark-outline', hue: 'red' },
] as const;

function StatusCard(): ReactElement {
  const { icon, hue, title, detail, explanation, progressFraction } = useOfflineSummary();
  return (
    <View
      className="items-center gap-1 rounded-card p-5"
      style={{ backgroundColor: getTintColor(hue) }}
    >
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-white">
        <Icon name={icon} size={36} color={hue} />
      </View>
      <Text role="heading" variant="subtitle" className="text-center">
        {title}
      </Text>
      <Text weight="bold" color={hue} className="text-center">
        {detail}
      </Text>
      {progressFraction !== null && (
        <View className="my-2 self-stretch">
          <ProgressBar
            progress={progressFraction}
            width={null}
            height={8}
            borderWidth={0}
            color={colors[hue]}
            unfilledColor={colors.white}
          />
        </View>
      )}
      <Text variant="caption" color="secondary" className="text-center">
        {explanation}
      </Text>
    </View>
  );
}

export function OfflineContentScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearFiles(): void {
    setIsConfirmingClear(false);
    dispatch(clearRequested());
  }

  return (
    <Screen>
      <ScreenHeader title={t('offline.title')} />
      <ScrollBody>
        <StatusCard />
        {!isOnline && (
          <Notice tone="warning" icon="cloud-offline-outline" message={t('offline.noConnection')} />
        )}
        <Button
          label={t('offline.downloadNow')}
          icon="cloud-download-outline"
          onPress={() => dispatch(downloadRequested())}
        />
        <Section title={t('offline.contents.title')}>
          <Card className="gap-4 p-4">
            {CONTENTS.map(({ key, ...tile }) => (
              <InfoRow
                key={key}
                {...tile}
                title={t(`offline.contents.${key}.title`)}
                text={t(`offline.contents.${key}.text`)}
              />
            ))}
          </Card>
        </Section>
        <Button
          label={t('offline.clear.action')}
          variant="outline"
          icon="trash-outline"
          onPress={() => setIsConfirmingClear(true)}
        />
      </ScrollBody>
      <Dialog
        isVisible={isConfirmingClear}
        title={t('offline.clear.title')}
        message={t('offline.clear.message')}
        onClose={() => setIsConfirmingClear(false)}
      >
        <Button label={t('offline.clear.confirm')} variant="danger" onPress={clearFiles} />
        <Button
          label={t('common.cancel')}
          variant="outline"
          onPress={() => setIsConfirmingClear(false)}
        />
      </Dialog>
    </Screen>
  );
}
