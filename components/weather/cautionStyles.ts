import type { CautionKind } from '@/domain/weatherCautions';
import type { Hue } from '@/theme';

import type { IconName } from '../common/Icon';

export const CAUTION_STYLES: Record<CautionKind, { icon: IconName; hue: Hue }> = {
  heavyRain: { icon: 'rainy', hue: 'red' },
  frost: { icon: 'snow', hue: 'slate' },
  heavyRainAhead: { icon: 'rainy-outline', hue: 'orange' },
  wind: { icon: 'flag', hue: 'yellow' },
  heat: { icon: 'thermometer', hue: 'orange' },
  rain: { icon: 'water', hue: 'blue' },
};
