import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { NutrientBadge } from '../../nutrients/NutrientBadge';
import { useDisorderName } from '../useDisorderName';
import { useOpenDisorder } from '../useOpenDisorder';

interface DiagnosticCardProps {
  disorder: DisorderResponse;
  /** The organs and symptoms that only `disorder` has are marked as distinguishing. */
  otherDisorder?: DisorderResponse;
}

export function DiagnosticCard({
  disorder,
  otherDisorder = disorder,
}: DiagnosticCardProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const name = useDisorderName()(disorder);
  const openDisorder = useOpenDisorder();
  const otherSigns = [...otherDisorder.organs, ...otherDisorder.symptoms];
  return (
    <Card onPress={() => openDisorder(disorder)} className="gap-2 p-3.5">
      <View className="flex-row items-center gap-2.5">
        <NutrientBadge element={disorder.nutrient} size={34} />
        <Text weight="bold" className="flex-1">
          {name}
        </Text>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
      <Text>{localize(disorder.diagnosticCheck ?? disorder.description)}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {[...disorder.organs, ...disorder.symptoms].map((sign) => {
          const label = t(`disorders.signs.${sign}`);
          return otherSigns.includes(sign) ? (
            <Tag key={sign} label={label} />
          ) : (
            <Tag
              key={sign}
              label={t('disorders.compare.onlyHere', { sign: label })}
              hue="primary"
            />
          );
        })}
      </View>
    </Card>
  );
}
