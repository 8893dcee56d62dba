import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Home: undefined;
  Crops: undefined;
  Identify: { cropId?: string } | undefined;
  Products: undefined;
  More: undefined;
};

export type StackParamList = {
  /** Welcome or the first location setup until the user has passed them, and then the tabs. */
  Main: NavigatorScreenParams<TabParamList> | undefined;

  SignIn: undefined;
  Register: undefined;
  ForgotPassword: undefined;
  LocationSetup: undefined;
  Profile: undefined;
  Favourites: { kind?: 'crop' | 'product' } | undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;

  CropDetail: {
    cropId: string;
    tab?: 'recommendation' | 'nutrients' | 'disorders';
    /** Shown in place of the remembered mode, which stays as it is. */
    irrigationMode?: 'any' | 'rainfed' | 'irrigated';
  };
  ProductDetail: { productId: string };

  DisorderDetail: { cropId: string; disorderId: string };
  Compare: { cropId: string; disorderId?: string; otherDisorderId?: string };

  Document: { url: string; title: string };
  Video: { url: string; title: string };

  Representative: undefined;
  RequestVisit: undefined;
  Inbox: undefined;
  /** Without `conversationId`, the thread with the current region's representative. */
  Conversation: { conversationId?: string; draftText?: string; draftPhotoUri?: string } | undefined;

  Weather: undefined;

  News: undefined;
  NewsItem: { newsItemId: string };
  Alerts: undefined;
  Library: undefined;
  Analyses: { kind?: 'soil' | 'plant' | 'water' } | undefined;

  OfflineContent: undefined;
  About: undefined;
  NotFound: undefined;
};

export type RouteName = keyof StackParamList | keyof TabParamList;

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;
