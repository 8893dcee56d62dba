import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

const CORE_CLASSES = {
  takePhoto: 'h-[60px] w-[60px] rounded-full bg-white',
  startRecording: 'h-[60px] w-[60px] rounded-full bg-error',
  stopRecording: 'h-8 w-8 rounded-lg bg-error',
};

interface ShutterButtonProps {
  action: keyof typeof CORE_CLASSES;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ action, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(`media.camera.${action}`)}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View className={CORE_CLASSES[action]} />
    </Pressable>
  );
}
