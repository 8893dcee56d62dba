import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useIsWide } from '@/components/common/useIsWide';
import { CropsScreen } from '@/components/crops/CropsScreen';
import { IdentifyScreen } from '@/components/disorders/IdentifyScreen';
import { HomeScreen } from '@/components/home/HomeScreen';
import { MoreScreen } from '@/components/more/MoreScreen';
import { ProductsScreen } from '@/components/products/ProductsScreen';
import type { TabParamList } from '@/navigation/routes';

import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Crops" component={CropsScreen} />
      <Tab.Screen name="Identify" component={IdentifyScreen} />
      <Tab.Screen name="Products" component={ProductsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
