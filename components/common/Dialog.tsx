import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { ArtName } from '@/theme/art';

import { ArtDisc } from './Art';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface DialogProps extends OverlayProps {
  message?: string;
  art?: ArtName;
}

/** A centred question. `children` are its buttons. */
export function Dialog({ message, art, children, ...overlayProps }: DialogProps): ReactElement {
  return (
    <Overlay alignment="center" {...overlayProps}>
      <View className="w-full max-w-[400px] shrink rounded-sheet bg-white">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="items-center gap-2 p-6"
        >
          {art && <ArtDisc name={art} size={84} />}
          <Text role="heading" variant="heading" className="mt-1 text-center">
            {overlayProps.title}
          </Text>
          {message ? (
            <Text color="secondary" className="text-center">
              {message}
            </Text>
          ) : null}
          <View className="mt-3 gap-2.5 self-stretch">{children}</View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
