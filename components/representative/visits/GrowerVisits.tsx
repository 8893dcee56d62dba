import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVisitGroupName, groupVisits } from '@/domain/visits';
import type { VisitResponse } from '@/store/api/generated/accountApi';
import type { Query } from '@/store/api/queries';

import { Art } from '../../common/Art';
import { Button } from '../../common/Button';
import { Section } from '../../common/Section';
import { Text } from '../../common/Text';
import { PendingSection } from '../PendingSection';

import { FinishVisitDialog } from './FinishVisitDialog';
import { VisitCard } from './VisitCard';

/** The signed-in grower's visit requests, each with its status. */
export function GrowerVisits({ query }: { query: Query<VisitResponse[]> }): ReactElement {
  const { t } = useTranslation();
  const [visitToCancel, setVisitToCancel] = useState<VisitResponse | null>(null);
  const visits =
    query.currentData && groupVisits(query.currentData).flatMap((group) => group.visits);

  return (
    <Section title={t('representative.visits.yours')}>
      <View className="gap-3">
        {!visits && (
          <PendingSection query={query} failureMessage={t('representative.visits.loadFailed')} />
        )}
        {visits?.length === 0 && <NoVisits />}
        {visits?.map((visit) => (
          <GrowerVisitCard key={visit.id} visit={visit} onCancel={() => setVisitToCancel(visit)} />
        ))}
      </View>
      {visitToCancel && (
        <FinishVisitDialog
          visit={visitToCancel}
          status="cancelled"
          onClose={() => setVisitToCancel(null)}
        />
      )}
    </Section>
  );
}

function GrowerVisitCard({
  visit,
  onCancel,
}: {
  visit: VisitResponse;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <VisitCard
      visit={visit}
      title={visit.representative?.name ?? t('representative.team')}
      subtitle={t(`representative.visits.progress.${visit.status}`)}
    >
      {getVisitGroupName(visit) !== 'finished' && (
        <Button
          label={t('representative.visits.cancel')}
          variant="outline"
          isCompact
          className="grow"
          onPress={onCancel}
        />
      )}
    </VisitCard>
  );
}

function NoVisits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3.5 rounded-card bg-specimen p-4">
      <Art name="tractor" size={52} />
      <View className="flex-1">
        <Text variant="label">{t('representative.visits.none')}</Text>
        <Text variant="caption" color="secondary">
          {t('representative.visits.noneMessage')}
        </Text>
      </View>
    </View>
  );
}
