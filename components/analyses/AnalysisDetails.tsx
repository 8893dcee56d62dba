import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { groupAnalysisDocuments } from '@/domain/analyses';
import { useLocalize } from '@/i18n/useLanguage';
import type { AnalysisTypeResponse, DocumentResponse } from '@/store/api/generated/publicApi';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { DocumentRow } from '../documents/DocumentRow';

interface AnalysisDetailsProps {
  analysisType: AnalysisTypeResponse;
  allDocuments: DocumentResponse[];
}

export function AnalysisDetails({
  analysisType,
  allDocuments,
}: AnalysisDetailsProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const groups = groupAnalysisDocuments(
    allDocuments.filter(({ id }) => analysisType.documentIds.includes(id)),
  );

  return (
    <View className="gap-2">
      <Text role="heading" variant="subtitle" className="mt-1">
        {t(`analyses.headings.${analysisType.kind}`)}
      </Text>
      <Text color="secondary">{localize(analysisType.description)}</Text>
      {groups.length === 0 && <Notice tone="info" message={t('analyses.noDocuments')} />}
      {groups.map(({ name, documents }) => (
        <Section key={name} title={t(`analyses.groups.${name}`)}>
          <Card className="px-3.5 py-1">
            {documents.map((document, index) => (
              <Fragment key={document.id}>
                {index > 0 && <Divider />}
                <DocumentRow document={document} />
              </Fragment>
            ))}
          </Card>
        </Section>
      ))}
    </View>
  );
}
