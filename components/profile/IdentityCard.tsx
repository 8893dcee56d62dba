import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UserResponse } from '@/store/api/generated/accountApi';
import { colors } from '@/theme';

import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { DetailsSheet } from './DetailsSheet';
import { getRoleKey } from './getRoleKey';

export function IdentityCard({ user }: { user: UserResponse }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View className="flex-row items-center gap-3.5 overflow-hidden rounded-card bg-primary-strong p-4">
      <LinearGradient
        colors={[colors['primary-strong'], colors['primary-bright']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {!isNarrow && <Avatar name={user.name} size={72} />}
      <View className="flex-1">
        <Text variant="heading" color="white" numberOfLines={2}>
          {user.name}
        </Text>
        <Text variant="caption" color="white" numberOfLines={2} className="mb-2">
          {user.email}
        </Text>
        <Tag label={t(getRoleKey(user))} hue="primary" />
      </View>
      <IconButton
        icon="create-outline"
        label={t('profile.editDetails')}
        surface="white"
        onPress={() => setIsEditing(true)}
      />
      <DetailsSheet user={user} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </View>
  );
}
