import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import type { DisorderResponse } from '@/store/api/generated/publicApi';
import { getTintColor, type Hue } from '@/theme';

import { Icon, type IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

const NOTES = {
  managementAdvice: { icon: 'construct-outline', hue: 'primary' },
  diagnosticCheck: { icon: 'search-outline', hue: 'blue' },
  favouringConditions: { icon: 'partly-sunny-outline', hue: 'orange' },
  diseaseWarning: { icon: 'warning-outline', hue: 'yellow' },
} satisfies Record<string, { icon: IconName; hue: Hue }>;

interface DisorderNoteProps {
  disorder: DisorderResponse;
  field: keyof typeof NOTES;
  /** Draws the note as a tinted card. */
  isProminent?: boolean;
}

/** One optional text field of a disorder under its title, or nothing when it is empty. */
export function DisorderNote({
  disorder,
  field,
  isProminent = false,
}: DisorderNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const text = useLocalize()(disorder[field]);
  const title = t(`disorders.detail.${field}`);
  const { icon, hue } = NOTES[field];
  if (text === '') return null;

  return isProminent ? (
    <View className="gap-1.5 rounded-card p-4" style={{ backgroundColor: getTintColor(hue) }}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} color={hue} />
        <Text role="heading" weight="bold" color={hue} className="flex-1">
          {title}
        </Text>
      </View>
      <Text>{text}</Text>
    </View>
  ) : (
    <View className="flex-row gap-3">
      <IconTile icon={icon} hue={hue} />
      <View className="flex-1">
        <Text role="heading" weight="bold">
          {title}
        </Text>
        <Text color="secondary">{text}</Text>
      </View>
    </View>
  );
}
