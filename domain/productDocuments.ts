import type {
  DocumentKind,
  DocumentResponse,
  ProductResponse,
} from '@/store/api/generated/publicApi';

const KIND_ORDER: readonly DocumentKind[] = ['safety', 'spec', 'composition', 'use'];

/** The product's documents, with safety sheets first. */
export function listProductDocuments(
  { documentIds }: Pick<ProductResponse, 'documentIds'>,
  documents: readonly DocumentResponse[],
): DocumentResponse[] {
  const getRank = ({ kind }: DocumentResponse): number =>
    KIND_ORDER.includes(kind) ? KIND_ORDER.indexOf(kind) : KIND_ORDER.length;
  return documents
    .filter(({ id }) => documentIds.includes(id))
    .sort((first, second) => getRank(first) - getRank(second));
}
