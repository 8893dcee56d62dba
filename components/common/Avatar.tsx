import type { ReactElement } from 'react';

import { getTintColor, type Hue } from '@/theme';

import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface AvatarProps {
  name?: string | null;
  photoUrl?: string | null;
  hue?: Hue;
  size?: number;
}

export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, photoUrl, hue = 'primary', size = 44 }: AvatarProps): ReactElement {
  return (
    <RemoteImage
      url={photoUrl}
      className="rounded-full"
      style={{ width: size, height: size, backgroundColor: getTintColor(hue) }}
      placeholder={
        name ? (
          <Text
            aria-hidden
            allowFontScaling={false}
            variant={size > 60 ? 'title' : 'label'}
            color={hue}
          >
            {getInitials(name)}
          </Text>
        ) : (
          <Icon name="person" size={size * 0.45} color={hue} />
        )
      }
    />
  );
}
