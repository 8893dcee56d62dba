import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTintColor } from '@/theme';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

import { getNutrientHue } from './getNutrientHue';

const MAX_SYMBOL_LENGTH = 2;

interface NutrientBadgeProps {
  /** A chemical symbol such as `Mg`, or `salinity`. */
  element: string;
  size?: number;
}

/** Decorative: the text beside it names the nutrient. */
export function NutrientBadge({ element, size = 36 }: NutrientBadgeProps): ReactElement {
  const hue = getNutrientHue(element);
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: getTintColor(hue),
      }}
    >
      {element.length > MAX_SYMBOL_LENGTH ? (
        <Icon name="water" size={size * 0.5} color={hue} />
      ) : (
        <Text
          allowFontScaling={false}
          variant={size < 42 ? 'caption' : 'heading'}
          weight="extrabold"
          color={hue}
        >
          {element}
        </Text>
      )}
    </View>
  );
}
