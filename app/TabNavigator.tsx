import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CropsScreen } from '@/components/crops/CropsScreen';
import { HomeScreen } from '@/components/home/HomeScreen';
import { IdentifyScreen } from '@/components/disorders/IdentifyScreen';
import { MoreScreen } from '@/components/more/MoreScreen';
import { ProductsScreen } from '@/components/products/ProductsScreen';
import type { TabParamList } from '@/navigation/routes';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Crops" component={CropsScreen} />
      <Tab.Screen name="Identify" component={IdentifyScreen} />
      <Tab.Screen name="Products" component={ProductsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
