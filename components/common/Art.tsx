import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { art, type ArtName } from '@/theme/art';

interface ArtProps {
  name: ArtName;
  size: number;
}

export function Art({ name, size }: ArtProps): ReactElement {
  return <Image source={art[name]} alt="" aria-hidden style={{ width: size, height: size }} />;
}

/** Flat art on an indigo disc whose diameter is `size`. */
export function ArtDisc({ name, size }: ArtProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full border-disc-rim bg-disc"
      style={{ width: size, height: size, borderWidth: size / 24 }}
    >
      <Art name={name} size={size * 0.56} />
    </View>
  );
}
