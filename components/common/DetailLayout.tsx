import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '@/navigation/usePageTitle';

import { BackButton } from './BackButton';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

/** The scroll offset at which the header's text reaches the buttons. */
const COLLAPSE_OFFSET = 24;

interface DetailLayoutProps {
  /** Shown between the buttons once the header has scrolled under them. */
  title: string;
  tint: string;
  renderActions: (isCollapsed: boolean) => ReactNode;
  header: ReactNode;
  onRefresh: () => unknown;
  children: ReactNode;
}

/** A screen whose tinted header scrolls away under a fixed back button and actions. */
export function DetailLayout({
  title,
  tint,
  renderActions,
  header,
  onRefresh,
  children,
}: DetailLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const tintStyle = { backgroundColor: tint };
  usePageTitle(title);

  return (
    <Screen isFullBleed>
      <View style={[tintStyle, { height: insets.top }]} />
      <View className="flex-1">
        {/* Fills the gap that a pull to refresh opens above the header. */}
        {!isCollapsed && <View className="absolute inset-x-0 top-0 h-1/2" style={tintStyle} />}
        <View
          className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-gutter py-2"
          pointerEvents={isCollapsed ? 'auto' : 'box-none'}
          style={isCollapsed && tintStyle}
        >
          <BackButton surface="white" />
          <View pointerEvents="none" className="flex-1 pl-1">
            {isCollapsed && (
              <Text aria-hidden variant="heading" numberOfLines={1}>
                {title}
              </Text>
            )}
          </View>
          {renderActions(isCollapsed)}
        </View>
        <ScrollBody
          className="bg-white"
          onRefresh={onRefresh}
          onScroll={({ nativeEvent }) =>
            setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
          }
        >
          <View className="rounded-b-sheet px-gutter pt-[60px]" style={tintStyle}>
            {header}
          </View>
          {children}
        </ScrollBody>
      </View>
    </Screen>
  );
}
