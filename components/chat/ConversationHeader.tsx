import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Avatar } from '../common/Avatar';
import { BackButton } from '../common/BackButton';
import { IconButton } from '../common/IconButton';
import { Logo } from '../common/Logo';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import type { OtherParty } from './useOtherParty';

interface ConversationHeaderProps {
  party: OtherParty;
  canRequestVisit: boolean;
}

export function ConversationHeader({
  party,
  canRequestVisit,
}: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const hue = party.kind === 'grower' ? 'primary' : 'purple';
  const avatar =
    party.kind === 'team' ? <Logo size={44} /> : <Avatar {...party.person} hue={hue} />;

  return (
    <View className="flex-row items-center gap-3 px-gutter py-2">
      <BackButton />
      {!isNarrow && avatar}
      <View className="flex-1">
        <Text role="heading" variant="label" numberOfLines={1}>
          {party.title}
        </Text>
        {party.subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {party.subtitle}
          </Text>
        ) : null}
      </View>
      {canRequestVisit && (
        <IconButton
          icon="calendar-outline"
          label={t('representative.requestVisit')}
          onPress={() => navigation.navigate('RequestVisit')}
        />
      )}
    </View>
  );
}
