import type { LibraryItemResponse, NewsItemResponse } from '@/store/api/generated/publicApi';

export function buildNewsItem(fields: Partial<NewsItemResponse> = {}): NewsItemResponse {
  return {
    id: 'boron-before-flowering',
    title: { en: 'Boron before flowering' },
    body: { en: 'Spray three weeks before the first flowers open.' },
    imageUrl: null,
    publishedAt: '2027-01-11T08:00:00Z',
    cropIds: [],
    productIds: [],
    isRecommendationAlert: false,
    isMarketing: false,
    ...fields,
  };
}

export function buildLibraryItem(fields: Partial<LibraryItemResponse> = {}): LibraryItemResponse {
  return {
    id: 'factory-tour',
    type: 'video',
    title: { en: 'Factory tour' },
    url: '/files/tour.mp4',
    thumbUrl: null,
    publishedAt: '2027-01-04T08:00:00Z',
    ...fields,
  };
}
