import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanRow } from '@/domain/fieldPlan';
import { getSeason, type SeasonGroup } from '@/domain/seasons';
import type { Season } from '@/store/api/generated/publicApi';
import { colors, getTintColor, type Hue } from '@/theme';

import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

import { useLocalMonth } from './useLocalMonth';

const MARKERS: Record<Season, { icon: IconName; hue: Hue }> = {
  autumn: { icon: 'leaf', hue: 'orange' },
  winter: { icon: 'snow', hue: 'blue' },
  spring: { icon: 'flower', hue: 'green' },
  summer: { icon: 'sunny', hue: 'yellow' },
};

interface SeasonTimelineProps {
  groups: SeasonGroup<PlanRow>[];
  renderRow: (row: PlanRow) => ReactNode;
}

export function SeasonTimeline({ groups, renderRow }: SeasonTimelineProps): ReactElement {
  const { t } = useTranslation();
  const currentSeason = getSeason(useLocalMonth());
  return (
    <View>
      {groups.map(({ season, rows }) => {
        const { icon, hue } = MARKERS[season];
        const isCurrent = season === currentSeason;
        return (
          <View key={season} className="flex-row gap-2.5">
            <View className="items-center">
              <View
                className="h-[30px] w-[30px] items-center justify-center rounded-full"
                style={{ backgroundColor: isCurrent ? colors.inverse : getTintColor(hue) }}
              >
                <Icon name={icon} size={16} color={isCurrent ? 'white' : hue} />
              </View>
              <View className="w-0.5 flex-1 bg-border" />
            </View>
            <View className="flex-1 gap-2.5 pb-3.5">
              <Text role="heading" variant="label" className="pt-1">
                {t(`recommendations.seasons.${season}`)}
              </Text>
              {rows.map(renderRow)}
            </View>
          </View>
        );
      })}
    </View>
  );
}
