import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Art } from '../common/Art';
import { BackButton } from '../common/BackButton';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { LightStatusBar } from '../common/StatusBarProvider';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { LocationArt } from './LocationArt';
import type { LocationSetup } from './useLocationSetup';

const BENEFITS = [
  { key: 'rates', art: 'crops' },
  { key: 'weather', art: 'partlyCloudy' },
  { key: 'representative', art: 'tractor' },
] as const;

interface LocationIntroProps {
  setup: LocationSetup;
  onChooseManually: () => void;
  onBack?: () => void;
}

/** Says what the position is for, before the system asks for permission. */
export function LocationIntro({
  setup,
  onChooseManually,
  onBack,
}: LocationIntroProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrow();

  return (
    <Screen background="inverse">
      {isFocused && <LightStatusBar />}
      <View className="w-full max-w-form flex-1 self-center">
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-2.5 p-gutter">
          <View className="mb-3 items-center gap-2">
            <LocationArt size={isNarrow ? 104 : 152} />
            <Text role="heading" variant="title" color="white" className="mt-3 text-center">
              {t('location.intro.title')}
            </Text>
            {!isNarrow && (
              <Text color="on-inverse" className="text-center">
                {t('location.intro.message')}
              </Text>
            )}
          </View>
          {BENEFITS.map(({ key, art }) => (
            <View
              key={key}
              className="flex-row items-center gap-3.5 rounded-card bg-inverse-raised px-4 py-3.5"
            >
              <Art name={art} size={40} />
              <View className="flex-1">
                <Text weight="bold" color="white">
                  {t(`location.intro.${key}.title`)}
                </Text>
                <Text variant="caption" color="on-inverse">
                  {t(`location.intro.${key}.message`)}
                </Text>
              </View>
            </View>
          ))}
          <View className="mt-1 flex-row items-center gap-2.5 px-2">
            <Icon name="shield-checkmark-outline" color="accent" />
            <Text variant="caption" color="on-inverse" className="flex-1">
              {t('location.intro.privacy')}
            </Text>
          </View>
          {onBack && (
            <View className="absolute left-gutter top-2">
              <BackButton surface="onDark" onPress={onBack} />
            </View>
          )}
        </ScrollView>
        <View className="gap-2.5 px-gutter pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
          <Button
            label={t('location.useDevice')}
            variant="gradient"
            icon="navigate"
            isLoading={setup.isLocating}
            onPress={setup.locateDevice}
          />
          <Button
            label={t('location.chooseManually')}
            variant="outlineOnDark"
            onPress={onChooseManually}
          />
        </View>
      </View>
    </Screen>
  );
}
