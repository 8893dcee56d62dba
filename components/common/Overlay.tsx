import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface OverlayProps {
  isVisible: boolean;
  title: string;
  /** Called by Android's back button, the Escape key and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/** The dimmed modal layer under Dialog and Sheet. */
export function Overlay({
  isVisible,
  title,
  onClose,
  alignment,
  children,
}: OverlayProps & { alignment: 'center' | 'bottom' }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 items-center ${alignment === 'center' ? 'justify-center px-gutter' : 'justify-end'}`}
          style={{
            paddingTop: insets.top + 16,
            paddingBottom: alignment === 'center' ? insets.bottom : 0,
          }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-black/50"
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
