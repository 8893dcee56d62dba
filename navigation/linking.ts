import { getPathFromState, type LinkingOptions } from '@react-navigation/native';

import { removePrivateParams } from './removePrivateParams';
import type { StackParamList } from './routes';

/** Deep links on phones, and the addresses of the web version. */
export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['terrafolia://'],
  getPathFromState: (state, config) => removePrivateParams(getPathFromState(state, config)),
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          Home: '',
          Crops: 'crops',
          Identify: 'identify',
          Products: 'products',
          More: 'more',
        },
      },
      SignIn: 'sign-in',
      Register: 'register',
      ForgotPassword: 'forgot-password',
      LocationSetup: 'location',
      Profile: 'profile',
      Favourites: 'profile/favourites',
      ChangePassword: 'profile/password',
      DeleteAccount: 'profile/delete',
      CropDetail: 'crops/:cropId',
      ProductDetail: 'products/:productId',
      DisorderDetail: 'crops/:cropId/disorders/:disorderId',
      Compare: 'crops/:cropId/compare',
      Document: 'document',
      Video: 'video',
      Representative: 'representative',
      RequestVisit: 'representative/visit',
      Inbox: 'inbox',
      Conversation: 'conversation/:conversationId?',
      Weather: 'weather',
      News: 'news',
      NewsItem: 'news/:newsItemId',
      Alerts: 'alerts',
      Library: 'library',
      Analyses: 'services',
      OfflineContent: 'offline',
      About: 'about',
      NotFound: '*',
    },
  },
};
