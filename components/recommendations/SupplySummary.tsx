import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  calculateSupply,
  splitConditionalRows,
  type PlanRow,
  type Supply,
} from '@/domain/fieldPlan';
import { formatFormula, getElementSymbol, PRIMARY_NUTRIENTS } from '@/domain/nutrients';
import { formatAmount } from '@/domain/quantityFormat';
import { getTintColor } from '@/theme';

import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { getNutrientHue } from '../nutrients/getNutrientHue';

import { formatOmissions, formatSupply, listOmissions } from './planLabels';
import { useLabelContext } from './useLabelContext';

function SupplyTile({ code, supply }: { code: string; supply: Supply }): ReactElement {
  const { t, language } = useLabelContext();
  const { kgPerHa, omissions } = supply;
  const hue = getNutrientHue(getElementSymbol(code));
  const unit = omissions.length > 0 ? t('recommendations.supply.partialUnit') : 'kg/ha';
  return (
    <View
      accessible
      className="flex-1 items-center rounded-card px-1 py-3"
      style={{ backgroundColor: getTintColor(hue) }}
    >
      <Text weight="extrabold" color={hue}>
        {formatFormula(code)}
      </Text>
      <Text variant="subtitle">{kgPerHa === null ? '–' : formatAmount(kgPerHa, language)}</Text>
      <Text variant="small" color={hue} className="text-center">
        {kgPerHa === null ? t('recommendations.supply.unknown') : unit}
      </Text>
    </View>
  );
}

export function SupplySummary({ rows }: { rows: PlanRow[] }): ReactElement {
  const context = useLabelContext();
  const { t } = context;
  const { regularRows, conditionalRows } = splitConditionalRows(rows);
  const conditionalSupply = formatSupply(conditionalRows, context);
  const omissions = formatOmissions(listOmissions(rows), context);
  return (
    <Section title={t('recommendations.supply.title')}>
      <View className="gap-2.5">
        <View className="flex-row gap-2.5">
          {PRIMARY_NUTRIENTS.map((code) => (
            <SupplyTile key={code} code={code} supply={calculateSupply(regularRows, code)} />
          ))}
        </View>
        {conditionalSupply ? (
          <Text variant="caption" color="secondary">
            {t('recommendations.supply.conditional', { supply: conditionalSupply })}
          </Text>
        ) : null}
        {omissions ? <Notice tone="warning" message={omissions} /> : null}
      </View>
    </Section>
  );
}
