import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

/** A scrolling panel at the bottom of a phone's screen, and in the centre of a wide one. */
export function Sheet({ children, ...overlayProps }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Overlay alignment={isWide ? 'center' : 'bottom'} {...overlayProps}>
      <View
        className={`w-full max-w-form shrink bg-white ${isWide ? 'mb-4 overflow-hidden rounded-sheet' : 'rounded-t-sheet'}`}
      >
        <View className="flex-row items-center gap-3 px-gutter pb-2 pt-4">
          <Text role="heading" variant="heading" className="flex-1">
            {overlayProps.title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={overlayProps.onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View
            className="gap-3 px-gutter pt-1"
            style={{ paddingBottom: insets.bottom + sizes.gutter }}
          >
            {children}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
