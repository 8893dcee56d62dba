import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toLocalDate } from '@/domain/visitDates';
import { getVisitDate } from '@/domain/visits';
import { useFormat } from '@/i18n/useFormat';
import type { VisitResponse, VisitStatus } from '@/store/api/generated/accountApi';
import { getTintColor, type Hue } from '@/theme';

import { Card } from '../../common/Card';
import type { IconName } from '../../common/Icon';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';

import { useVisitDateFormat } from './useVisitDateFormat';

const STATUS_STYLES: Record<VisitStatus, { hue: Hue; icon: IconName }> = {
  open: { hue: 'yellow', icon: 'time-outline' },
  scheduled: { hue: 'primary', icon: 'calendar-outline' },
  done: { hue: 'blue', icon: 'checkmark' },
  cancelled: { hue: 'slate', icon: 'close' },
};

interface VisitCardProps {
  visit: VisitResponse;
  title: string;
  subtitle?: string;
  /** The buttons that change the visit's status. */
  children?: ReactNode;
}

export function VisitCard({ visit, title, subtitle, children }: VisitCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const style = STATUS_STYLES[visit.status];
  const date = getVisitDate(visit);

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-start gap-3">
        <DateTile date={date} hue={style.hue} />
        <View className="flex-1 gap-0.5">
          <Tag label={t(`representative.visits.status.${visit.status}`)} {...style} />
          <Text variant="label" numberOfLines={2} className="mt-0.5">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : null}
          {date !== visit.preferredDate && (
            <Text variant="caption" color="secondary">
              {t('representative.visits.requestedFor', {
                date: formatDate(toLocalDate(visit.preferredDate)),
              })}
            </Text>
          )}
        </View>
      </View>
      {visit.note ? (
        <View className="rounded-tile bg-input px-3.5 py-2.5">
          <Text selectable>{visit.note}</Text>
        </View>
      ) : null}
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </Card>
  );
}

function DateTile({ date, hue }: { date: string; hue: Hue }): ReactElement {
  const { formatDate } = useFormat();
  const formatVisitDate = useVisitDateFormat();
  const localDate = toLocalDate(date);
  return (
    <View
      accessible
      role="img"
      aria-label={formatVisitDate(date)}
      className="min-w-[60px] items-center rounded-tile p-1.5"
      style={{ backgroundColor: getTintColor(hue) }}
    >
      <Text variant="small" color={hue} className="capitalize">
        {formatDate(localDate, 'ddd')}
      </Text>
      <Text variant="subtitle" color={hue}>
        {formatDate(localDate, 'D')}
      </Text>
      <Text variant="small" weight="bold" color={hue} className="uppercase">
        {formatDate(localDate, 'MMM')}
      </Text>
    </View>
  );
}
