import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listProductDocuments } from '@/domain/productDocuments';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { DocumentResponse, ProductResponse } from '@/store/api/generated/publicApi';
import type { Query } from '@/store/api/queries';

import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Skeleton } from '../common/Skeleton';
import { DocumentRow } from '../documents/DocumentRow';
import { AskRepresentativeButton } from '../representative/AskRepresentativeButton';

interface DocumentsSectionProps {
  product: ProductResponse;
  query: Query<DocumentResponse[]>;
}

export function DocumentsSection({ product, query }: DocumentsSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const documents = listProductDocuments(product, query.currentData ?? []);

  function renderContent(): ReactElement | ReactElement[] {
    if (documents.length > 0) {
      return documents.map((document) => (
        <DocumentRow key={document.id} document={document} ownerName={product.name} />
      ));
    }
    if (product.documentIds.length === 0) {
      const draftText = t('products.documentsDraft', { product: product.name });
      return (
        <>
          <Notice tone="info" message={t('products.noDocuments')} />
          <AskRepresentativeButton
            variant="outline"
            className="mt-2.5"
            onPress={() => navigation.navigate('Conversation', { draftText })}
          />
        </>
      );
    }
    if (query.isFetching) return <Skeleton rowCount={2} rowHeight={52} />;
    return (
      <Notice
        tone="warning"
        message={t('products.documentsFailed')}
        action={{ label: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }

  return <Section title={t('products.documents')}>{renderContent()}</Section>;
}
