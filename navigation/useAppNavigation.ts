import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { StackParamList } from './routes';

export function useAppNavigation(): StackNavigationProp<StackParamList> {
  return useNavigation<StackNavigationProp<StackParamList>>();
}
