import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme';

import { RemoteImage } from '../common/RemoteImage';

const LANDSCAPE = (
  <Svg
    width="100%"
    height="100%"
    viewBox="0 0 320 180"
    preserveAspectRatio="xMidYMid slice"
    aria-hidden
  >
    <Circle cx={205} cy={58} r={26} fill={colors.sun} />
    <Path d="M0 92Q60 62 130 92T320 88V180H0Z" fill={colors['accent-soft']} />
    <Path d="M0 128Q150 92 320 124V180H0Z" fill={colors.accent} />
    <Path d="M0 156Q90 136 180 158T320 154V180H0Z" fill={colors.primary} />
  </Svg>
);

/** An item's picture, or a drawn landscape when it has none or it cannot load. */
export function NewsImage({
  url,
  className,
}: {
  url: string | null;
  className: string;
}): ReactElement {
  return (
    <RemoteImage url={url} placeholder={LANDSCAPE} className={`bg-primary-tint ${className}`} />
  );
}
