import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { CountBadge } from '@/components/common/CountBadge';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';

import { SECTIONS, type SectionName } from './sections';

interface SideNavigationLinkProps {
  section: SectionName;
  isActive: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function SideNavigationLink({
  section,
  isActive,
  unreadCount,
  onPress,
}: SideNavigationLinkProps): ReactElement {
  const { t } = useTranslation();
  const { icon, labelKey } = SECTIONS[section];
  const color = isActive ? 'on-gradient' : 'on-inverse';
  return (
    <Pressable
      role="link"
      aria-label={unreadCount > 0 ? `${t(labelKey)}, ${unreadCount}` : t(labelKey)}
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-3 rounded-full px-4 py-1 active:opacity-70 ${isActive ? 'bg-accent' : 'hover:bg-inverse-raised'}`}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
      <Text weight={isActive ? 'bold' : 'semibold'} color={color} className="flex-1">
        {t(labelKey)}
      </Text>
      <CountBadge count={unreadCount} />
    </Pressable>
  );
}
