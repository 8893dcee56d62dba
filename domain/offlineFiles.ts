import type {
  CropResponse,
  DisorderResponse,
  DocumentResponse,
  LibraryItemResponse,
  ProductResponse,
} from '@/store/api/generated/publicApi';

export interface OfflineCatalogue {
  crops: CropResponse[];
  products: ProductResponse[];
  disorders: DisorderResponse[];
  documents: DocumentResponse[];
  libraryItems: LibraryItemResponse[];
}

export interface OfflineChoices {
  favouriteCropIds: string[];
  favouriteProductIds: string[];
  openedDocumentIds: string[];
}

export interface OfflineFilePlan {
  /** Downloaded on any connection, in this order. */
  essentialUrls: string[];
  /** Downloaded on an unmetered connection, or on request. */
  fullImageUrls: string[];
  /** Everything that may stay on the phone. Any other file has been withdrawn or replaced. */
  publishedUrls: string[];
}

function toUniqueUrls(urls: (string | null)[]): string[] {
  return [...new Set(urls.filter((url) => url !== null))];
}

export function planOfflineFiles(
  { crops, products, disorders, documents, libraryItems }: OfflineCatalogue,
  { favouriteCropIds, favouriteProductIds, openedDocumentIds }: OfflineChoices,
): OfflineFilePlan {
  const isFavourite = ({ cropId }: DisorderResponse): number =>
    Number(favouriteCropIds.includes(cropId));
  const images = [...disorders]
    .sort((first, second) => isFavourite(second) - isFavourite(first))
    .flatMap((disorder) => disorder.images);
  const keptDocuments = documents.filter(
    ({ id, kind, ownerId }) =>
      openedDocumentIds.includes(id) ||
      (kind === 'safety' && favouriteProductIds.includes(ownerId)),
  );

  const essentialUrls = toUniqueUrls([
    ...crops.map((crop) => crop.imageUrl),
    ...images.map((image) => image.thumbUrl),
    ...keptDocuments.map((document) => document.fileUrl),
  ]);
  const fullImageUrls = toUniqueUrls([
    ...images.map((image) => image.url),
    ...products.map((product) => product.imageUrl),
  ]);
  const publishedUrls = [
    ...essentialUrls,
    ...fullImageUrls,
    ...documents.map((document) => document.fileUrl),
    ...libraryItems.map((item) => item.url),
  ];
  return { essentialUrls, fullImageUrls, publishedUrls };
}
