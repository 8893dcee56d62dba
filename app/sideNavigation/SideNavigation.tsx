import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadMessageCount } from '@/components/chat/useUnreadMessageCount';
import { Logo } from '@/components/common/Logo';
import { Text } from '@/components/common/Text';
import { useIsRepresentative } from '@/components/representative/useIsRepresentative';
import type { RouteName } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { sizes } from '@/theme';

import { TABS } from '../tabs';

import { isRouteInSection, type SectionName } from './sections';
import { SideNavigationLink } from './SideNavigationLink';

export function SideNavigation({ routeName }: { routeName: RouteName }): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadMessageCount();
  const messagesSection = useIsRepresentative() ? 'Inbox' : 'Representative';

  function openSection(section: SectionName): void {
    if (section in TABS) navigation.dispatch(StackActions.popTo('Main', { screen: section }));
    else if (section !== routeName) navigation.dispatch(StackActions.push(section));
  }

  function renderLinks(sections: SectionName[]): ReactElement[] {
    return sections.map((section) => (
      <SideNavigationLink
        key={section}
        section={section}
        isActive={isRouteInSection(routeName, section)}
        unreadCount={section === messagesSection ? unreadCount : 0}
        onPress={() => openSection(section)}
      />
    ));
  }

  return (
    <View
      role="navigation"
      className="bg-inverse"
      style={{
        width: sizes.sideNavigationWidth,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}
    >
      <ScrollView contentContainerClassName="grow gap-1 p-3">
        <View className="mb-3 flex-row items-center gap-0.5 px-0.5">
          <Logo size={48} />
          <Text variant="subtitle" color="white">
            Terrafolia
          </Text>
        </View>
        {renderLinks(['Home', 'Crops', 'Identify', 'Products'])}
        <View className="mx-4 my-2 h-px bg-inverse-raised" />
        {renderLinks([messagesSection, 'Weather', 'News', 'Library', 'Analyses'])}
        <View className="grow" />
        {renderLinks(['Profile', 'More'])}
      </ScrollView>
    </View>
  );
}
