import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '@/navigation/usePageTitle';

import { BackButton } from '../common/BackButton';
import { ScrollBody } from '../common/ScrollBody';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { Landscape } from './Landscape';

interface AuthLayoutProps {
  title: string;
  message: string;
  /** A long form gets a lower picture, as every form does on a narrow phone. */
  isLong?: boolean;
  children: ReactNode;
}

export function AuthLayout({ title, message, isLong, children }: AuthLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  usePageTitle(title);
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-1 bg-white">
      <View className="bg-primary-tint" style={{ height: insets.top }} />
      <ScrollBody className="">
        <View className="bg-primary-tint pt-3">
          <View className={isLong || isNarrow ? 'h-32' : 'h-48'}>
            <Landscape foreground="white" />
            <View className="w-full max-w-form items-start self-center px-gutter">
              <BackButton surface="white" />
            </View>
          </View>
        </View>
        <View className="-mt-px w-full max-w-form grow gap-4 self-center bg-white px-gutter">
          <View className="gap-1">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="secondary">{message}</Text>
          </View>
          {children}
        </View>
      </ScrollBody>
    </View>
  );
}
