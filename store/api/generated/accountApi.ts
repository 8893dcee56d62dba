import { accountApiBase as api } from '../baseApis';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    renewToken: build.mutation<RenewTokenApiResponse, RenewTokenApiArg>({
      query: () => ({ url: `/api/v1/auth/renew`, method: 'POST' }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/api/v1/users/me` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/users/me`,
        method: 'DELETE',
        body: queryArg.deleteAccountRequest,
      }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/users/me`,
        method: 'PATCH',
        body: queryArg.updateProfileRequest,
      }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/users/me/password`,
        method: 'POST',
        body: queryArg.changePasswordRequest,
      }),
    }),
    listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/alerts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markAllAlertsRead: build.mutation<MarkAllAlertsReadApiResponse, MarkAllAlertsReadApiArg>({
      query: () => ({ url: `/api/v1/alerts/read`, method: 'POST' }),
    }),
    markAlertRead: build.mutation<MarkAlertReadApiResponse, MarkAlertReadApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/alerts/${encodeURIComponent(String(queryArg.newsItemId))}/read`,
        method: 'POST',
      }),
    }),
    listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/conversations`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getConversation: build.query<GetConversationApiResponse, GetConversationApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getMediaSignature: build.query<GetMediaSignatureApiResponse, GetMediaSignatureApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/conversations/${encodeURIComponent(String(queryArg.conversationId))}/media-signature`,
      }),
    }),
    listVisitRequests: build.query<ListVisitRequestsApiResponse, ListVisitRequestsApiArg>({
      query: () => ({ url: `/api/v1/visit-requests` }),
    }),
    createVisitRequest: build.mutation<CreateVisitRequestApiResponse, CreateVisitRequestApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/visit-requests`,
        method: 'POST',
        body: queryArg.createVisitRequest,
      }),
    }),
    updateVisitRequest: build.mutation<UpdateVisitRequestApiResponse, UpdateVisitRequestApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/visit-requests/${encodeURIComponent(String(queryArg.visitId))}`,
        method: 'PATCH',
        body: queryArg.updateVisitRequest,
      }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: (queryArg) => ({ url: `/api/v1/media`, method: 'POST', body: queryArg.body }),
    }),
    getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/media/${encodeURIComponent(String(queryArg.mediaId))}`,
        params: {
          signature: queryArg.signature,
        },
      }),
    }),
    getMediaThumbnail: build.query<GetMediaThumbnailApiResponse, GetMediaThumbnailApiArg>({
      query: (queryArg) => ({
        url: `/api/v1/media/${encodeURIComponent(String(queryArg.mediaId))}/thumbnail`,
        params: {
          signature: queryArg.signature,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as accountApi };
export type RenewTokenApiResponse = /** status 200 Successful Response */ SessionResponse;
export type RenewTokenApiArg = void;
export type GetProfileApiResponse = /** status 200 Successful Response */ UserResponse;
export type GetProfileApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  deleteAccountRequest: DeleteAccountRequest;
};
export type UpdateProfileApiResponse = /** status 200 Successful Response */ UserResponse;
export type UpdateProfileApiArg = {
  updateProfileRequest: UpdateProfileRequest;
};
export type ChangePasswordApiResponse = /** status 200 Successful Response */ SessionResponse;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type ListAlertsApiResponse = /** status 200 Successful Response */ AlertPageResponse;
export type ListAlertsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type MarkAllAlertsReadApiResponse = unknown;
export type MarkAllAlertsReadApiArg = void;
export type MarkAlertReadApiResponse = unknown;
export type MarkAlertReadApiArg = {
  newsItemId: string;
};
export type ListConversationsApiResponse =
  /** status 200 Successful Response */ ConversationPageResponse;
export type ListConversationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetConversationApiResponse = /** status 200 Successful Response */ ConversationResponse;
export type GetConversationApiArg = {
  conversationId: string;
};
export type ListMessagesApiResponse = /** status 200 Successful Response */ MessagePageResponse;
export type ListMessagesApiArg = {
  conversationId: string;
  cursor?: number | null;
  limit?: number;
};
export type GetMediaSignatureApiResponse =
  /** status 200 Successful Response */ MediaSignatureResponse;
export type GetMediaSignatureApiArg = {
  conversationId: string;
};
export type ListVisitRequestsApiResponse = /** status 200 Successful Response */ VisitResponse[];
export type ListVisitRequestsApiArg = void;
export type CreateVisitRequestApiResponse = /** status 201 Successful Response */ VisitResponse;
export type CreateVisitRequestApiArg = {
  createVisitRequest: CreateVisitRequest;
};
export type UpdateVisitRequestApiResponse = /** status 200 Successful Response */ VisitResponse;
export type UpdateVisitRequestApiArg = {
  visitId: string;
  updateVisitRequest: UpdateVisitRequest;
};
export type UploadMediaApiResponse = /** status 201 Successful Response */ MediaResponse;
export type UploadMediaApiArg = {
  body: {
    file: Blob;
  };
};
export type GetMediaApiResponse = unknown;
export type GetMediaApiArg = {
  mediaId: string;
  signature?: string | null;
};
export type GetMediaThumbnailApiResponse = unknown;
export type GetMediaThumbnailApiArg = {
  mediaId: string;
  signature?: string | null;
};
export type Profession = 'grower' | 'technician' | 'distributor';
export type Role = 'user' | 'rep' | 'editor';
export type Language = 'en' | 'es' | 'pt' | 'fr';
export type UserResponse = {
  id: string;
  email: string;
  name: string;
  profession: Profession;
  role: Role;
  language: Language;
  marketingConsent: boolean;
  lat: number | null;
  lon: number | null;
  regionId: string | null;
  placeName: string | null;
  isLocationManual: boolean;
  weatherCellId: string | null;
  favouriteCropIds: string[];
  favouriteProductIds: string[];
  createdAt: string;
};
export type SessionResponse = {
  access_token: string;
  token_type: 'bearer';
  user: UserResponse;
};
export type ErrorResponse = {
  code: string;
  message: string;
};
export type DeleteAccountRequest = {
  password: string;
};
export type UpdateProfileRequest = {
  name?: string;
  profession?: Profession;
  language?: Language;
  marketingConsent?: boolean;
  lat?: number | null;
  lon?: number | null;
  regionId?: string | null;
  placeName?: string | null;
  isLocationManual?: boolean;
  favouriteCropIds?: string[];
  favouriteProductIds?: string[];
  pushToken?: string | null;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type LanguageMap = {
  en: string;
  es?: string;
  pt?: string;
  fr?: string;
};
export type NewsItemResponse = {
  id: string;
  title: LanguageMap;
  body: LanguageMap;
  imageUrl: string | null;
  publishedAt: string;
  cropIds: string[];
  productIds: string[];
  isRecommendationAlert: boolean;
  isMarketing: boolean;
};
export type AlertResponse = {
  newsItem: NewsItemResponse;
  isRead: boolean;
};
export type AlertPageResponse = {
  items: AlertResponse[];
  nextCursor: string | null;
  unreadCount: number;
};
export type GrowerResponse = {
  id: string;
  name: string;
  cropIds: string[];
};
export type RepresentativeResponse = {
  id: string;
  name: string;
  jobTitle: string | null;
  photoUrl: string | null;
};
export type MediaType = 'photo' | 'video';
export type MediaResponse = {
  id: string;
  type: MediaType;
  url: string;
  thumbUrl: string;
  durationS: number | null;
};
export type MessageResponse = {
  id: string;
  conversationId: string;
  /** 1, 2, 3... within the conversation, without gaps */
  sequence: number;
  /** Null when the sender's account was deleted */
  senderId: string | null;
  text: string | null;
  media: MediaResponse[];
  createdAt: string;
};
export type ConversationResponse = {
  id: string;
  grower: GrowerResponse;
  /** Null while `isAwaitingRep`, and when the account was deleted */
  representative: RepresentativeResponse | null;
  /** Kept until a default inbox or representative exists */
  isAwaitingRep: boolean;
  /** False when the region now has another representative */
  isOpen: boolean;
  regionId: string | null;
  regionName: LanguageMap | null;
  lastMessage: MessageResponse;
  lastMessageAt: string;
  /** Messages that the caller has not read */
  unreadCount: number;
};
export type ConversationPageResponse = {
  items: ConversationResponse[];
  nextCursor: string | null;
  /** Over all of the caller's conversations */
  totalUnreadCount: number;
};
export type MessagePageResponse = {
  /** In ascending sequence */
  items: MessageResponse[];
  /** The `cursor` of the next, older page */
  nextCursor: number | null;
};
export type MediaSignatureResponse = {
  signature: string;
  expiresAt: string;
};
export type VisitStatus = 'open' | 'scheduled' | 'done' | 'cancelled';
export type VisitResponse = {
  id: string;
  grower: GrowerResponse;
  representative: RepresentativeResponse | null;
  regionId: string | null;
  regionName: LanguageMap | null;
  preferredDate: string;
  scheduledDate: string | null;
  note: string;
  status: VisitStatus;
  createdAt: string;
  updatedAt: string;
};
export type CreateVisitRequest = {
  /** Repeating an id creates nothing new */
  id?: string;
  preferredDate: string;
  note?: string;
  /** Defaults to the grower's current region */
  regionId?: string | null;
  /** The phone's offset, which decides what today is */
  utcOffsetMinutes?: number;
};
export type UpdateVisitRequest = {
  status: 'scheduled' | 'done' | 'cancelled';
  /** Defaults to the preferred date */
  scheduledDate?: string | null;
  /** The phone's offset, which decides what today is */
  utcOffsetMinutes?: number;
};
export const {
  useRenewTokenMutation,
  useGetProfileQuery,
  useDeleteAccountMutation,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useListAlertsQuery,
  useMarkAllAlertsReadMutation,
  useMarkAlertReadMutation,
  useListConversationsQuery,
  useGetConversationQuery,
  useListMessagesQuery,
  useGetMediaSignatureQuery,
  useListVisitRequestsQuery,
  useCreateVisitRequestMutation,
  useUpdateVisitRequestMutation,
  useUploadMediaMutation,
  useGetMediaQuery,
  useGetMediaThumbnailQuery,
} = injectedRtkApi;
