import { useListDocumentsQuery, useListLibraryItemsQuery } from '@/store/api/generated/publicApi';
import { combineQueries, type Query } from '@/store/api/queries';

/**
 * Whether the catalogue lists `url`. A link can name any address, and a withdrawn or foreign file
 * must not appear as one of the supplier's documents.
 */
export function useIsPublishedFile(url: string): Query<boolean> {
  const documents = useListDocumentsQuery();
  const libraryItems = useListLibraryItemsQuery();
  const isListed =
    documents.currentData?.some(({ fileUrl }) => fileUrl === url) ||
    libraryItems.currentData?.some((item) => item.url === url);
  if (isListed) return { ...documents, error: undefined, currentData: true };

  const lists = combineQueries({ documents, libraryItems });
  return { ...lists, currentData: lists.currentData && false };
}
