import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

/** A scrolling panel at the bottom of the screen. */
export function Sheet({ children, ...overlayProps }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay alignment="bottom" {...overlayProps}>
      <View className="w-full max-w-form shrink rounded-t-sheet bg-white">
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
