import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '../common/StatusBarProvider';

interface DarkModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen modal that is visible while it is mounted. */
export function DarkModal({ label, onClose, children }: DarkModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <LightStatusBar />
        <View
          className="flex-1 bg-inverse"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
