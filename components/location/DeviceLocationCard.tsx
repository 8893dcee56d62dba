import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { colors } from '@/theme';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

import { LocationArt } from './LocationArt';
import { useCurrentRegion } from './useCurrentRegion';
import { useLocationLabel } from './useLocationLabel';
import type { LocationSetup } from './useLocationSetup';

/** The saved location, and the way back to the device's position, which clears a manual one. */
export function DeviceLocationCard({ setup }: { setup: LocationSetup }): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useServices().geolocation;
  const { location, needsNewRegion } = useCurrentRegion();
  const locationLabel = useLocationLabel();
  const { failure, isLocating, locateDevice } = setup;
  const settingsAction = openSettings && {
    label: t('location.openSettings'),
    onPress: openSettings,
  };

  return (
    <View className="gap-3 pb-2 pt-1">
      {needsNewRegion && <Notice tone="warning" message={t('location.regionMissing')} />}
      {failure && (
        <Notice
          tone="warning"
          message={failure.message}
          action={failure.isDenied ? settingsAction : undefined}
        />
      )}
      <Card className="px-4 py-1">
        {location && (
          <>
            <View className="flex-row items-center gap-3 py-2.5">
              <LocationArt size={44} />
              <View className="flex-1">
                <Text variant="label">{locationLabel}</Text>
                <Text variant="caption" color="secondary">
                  {t(location.isManual ? 'location.manual' : 'location.automatic')}
                </Text>
              </View>
            </View>
            <Divider />
          </>
        )}
        <ListRow
          title={t('location.useDevice')}
          subtitle={t('location.useDeviceHint')}
          leading={<IconTile icon="navigate" hue="primary" />}
          trailing={
            isLocating ? (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
            ) : undefined
          }
          onPress={locateDevice}
        />
      </Card>
    </View>
  );
}
