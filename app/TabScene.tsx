import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** In a browser, inactive tabs stay in the page. Hiding them takes them out of the tab order. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>{children}</View>;
}
