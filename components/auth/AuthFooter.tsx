import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface AuthFooterProps {
  question: string;
  label: string;
  target: 'SignIn' | 'Register';
  onBeforeNavigate?: () => void;
}

/** Links Sign in and Register to each other, returning to one that is already open. */
export function AuthFooter({
  question,
  label,
  target,
  onBeforeNavigate,
}: AuthFooterProps): ReactElement {
  const navigation = useAppNavigation();

  function openTarget(): void {
    onBeforeNavigate?.();
    navigation.navigate(target, undefined, { pop: true });
  }

  return (
    <View className="mt-auto items-center">
      <Text color="secondary">{question}</Text>
      <Button label={label} variant="link" isCompact onPress={openTarget} />
    </View>
  );
}
