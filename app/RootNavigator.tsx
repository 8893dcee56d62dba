import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AlertsScreen } from '@/components/alerts/AlertsScreen';
import { AnalysesScreen } from '@/components/analyses/AnalysesScreen';
import { ForgotPasswordScreen } from '@/components/auth/ForgotPasswordScreen';
import { RegisterScreen } from '@/components/auth/RegisterScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { ConversationScreen } from '@/components/chat/ConversationScreen';
import { CropDetailScreen } from '@/components/crops/CropDetailScreen';
import { CompareScreen } from '@/components/disorders/CompareScreen';
import { DisorderDetailScreen } from '@/components/disorders/DisorderDetailScreen';
import { DocumentScreen } from '@/components/documents/DocumentScreen';
import { LibraryScreen } from '@/components/library/LibraryScreen';
import { LocationSetupScreen } from '@/components/location/LocationSetupScreen';
import { VideoScreen } from '@/components/media/VideoScreen';
import { AboutScreen } from '@/components/more/AboutScreen';
import { NewsItemScreen } from '@/components/news/NewsItemScreen';
import { NewsScreen } from '@/components/news/NewsScreen';
import { OfflineContentScreen } from '@/components/offline/OfflineContentScreen';
import { ProductDetailScreen } from '@/components/products/ProductDetailScreen';
import { ChangePasswordScreen } from '@/components/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/components/profile/DeleteAccountScreen';
import { FavouritesScreen } from '@/components/profile/FavouritesScreen';
import { ProfileScreen } from '@/components/profile/ProfileScreen';
import { InboxScreen } from '@/components/representative/InboxScreen';
import { RepresentativeScreen } from '@/components/representative/RepresentativeScreen';
import { RequestVisitScreen } from '@/components/representative/RequestVisitScreen';
import { WeatherScreen } from '@/components/weather/WeatherScreen';
import type { StackParamList } from '@/navigation/routes';

import { MainScreen } from './MainScreen';
import { NotFoundScreen } from './NotFoundScreen';

const Stack = createStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        ...(isMotionReduced && { animation: 'none' }),
      }}
    >
      <Stack.Screen name="Main" component={MainScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="LocationSetup" component={LocationSetupScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="CropDetail" component={CropDetailScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="DisorderDetail" component={DisorderDetailScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="Document" component={DocumentScreen} />
      <Stack.Screen name="Video" component={VideoScreen} />
      <Stack.Screen name="Representative" component={RepresentativeScreen} />
      <Stack.Screen name="RequestVisit" component={RequestVisitScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="Weather" component={WeatherScreen} />
      <Stack.Screen name="News" component={NewsScreen} />
      <Stack.Screen name="NewsItem" component={NewsItemScreen} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Analyses" component={AnalysesScreen} />
      <Stack.Screen name="OfflineContent" component={OfflineContentScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
