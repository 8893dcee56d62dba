import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../common/Text';

import { AccountButtons } from './AccountButtons';
import { Landscape } from './Landscape';

interface AccountInvitationProps {
  title: string;
  message: string;
  hasLandscape?: boolean;
}

/** A dark card that invites a guest to register or sign in. */
export function AccountInvitation({
  title,
  message,
  hasLandscape = false,
}: AccountInvitationProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-card">
      {hasLandscape && (
        <View className="-mb-px bg-primary-tint pt-3">
          <View className="h-32">
            <Landscape foreground="inverse" />
          </View>
        </View>
      )}
      <View className={`gap-2.5 bg-inverse px-5 pb-5 ${hasLandscape ? '' : 'pt-5'}`}>
        <Text role="heading" variant={hasLandscape ? 'subtitle' : 'heading'} color="white">
          {title}
        </Text>
        <Text color="on-inverse" className="mb-2">
          {message}
        </Text>
        <AccountButtons isOnDark />
      </View>
    </View>
  );
}
