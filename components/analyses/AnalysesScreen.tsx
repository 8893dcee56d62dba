import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ANALYSIS_KINDS } from '@/domain/analyses';
import type { ScreenProps } from '@/navigation/routes';
import { useListAnalysisTypesQuery, useListDocumentsQuery } from '@/store/api/generated/publicApi';
import { combineQueries } from '@/store/api/queries';

import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';
import { AskRepresentativeButton } from '../representative/AskRepresentativeButton';

import { AnalysisDetails } from './AnalysisDetails';
import { AnalysisTabs } from './AnalysisTabs';

export function AnalysesScreen({ navigation, route }: ScreenProps<'Analyses'>): ReactElement {
  const { t } = useTranslation();
  const query = combineQueries({
    analysisTypes: useListAnalysisTypesQuery(),
    documents: useListDocumentsQuery(),
  });
  const analysisTypes = ANALYSIS_KINDS.flatMap(
    (kind) => query.currentData?.analysisTypes.find((type) => type.kind === kind) ?? [],
  );
  const selected =
    analysisTypes.find(({ kind }) => kind === route.params?.kind) ?? analysisTypes[0];

  const askButton = (
    <AskRepresentativeButton
      onPress={() =>
        navigation.navigate(
          'Conversation',
          selected && { draftText: t(`analyses.drafts.${selected.kind}`) },
        )
      }
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('analyses.title')} />
      <QueryView query={query} skeleton={{ rowHeight: 112 }}>
        {({ documents }) =>
          selected ? (
            <ScrollBody onRefresh={query.refetch}>
              <AnalysisTabs
                kinds={analysisTypes.map(({ kind }) => kind)}
                value={selected.kind}
                onChange={(kind) => navigation.setParams({ kind })}
              />
              <AnalysisDetails analysisType={selected} allDocuments={documents} />
              {askButton}
            </ScrollBody>
          ) : (
            <ScrollBody className="" onRefresh={query.refetch}>
              <EmptyState
                art="services"
                title={t('analyses.empty.title')}
                message={t('analyses.empty.message')}
              >
                {askButton}
              </EmptyState>
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
