import type { Hue } from '@/theme';

const HUE_BY_ELEMENT: Record<string, Hue> = {
  N: 'green',
  P: 'purple',
  K: 'orange',
  Mg: 'blue',
  Fe: 'red',
  Mn: 'olive',
  Ca: 'slate',
  S: 'yellow',
  B: 'pink',
  Zn: 'primary',
  Cu: 'orange',
  Mo: 'purple',
  Cl: 'blue',
  salinity: 'blue',
};

export function getNutrientHue(element: string): Hue {
  return HUE_BY_ELEMENT[element] ?? 'slate';
}
