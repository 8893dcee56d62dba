import { getPathPoint } from '../math/path';
import { createRandom } from '../math/random';
import { createArray } from '../math/scalar';
import type { Bounds } from '../raster/mesh';

import { DistanceField } from './distanceField';
import type { LeafShape } from './shape';
import { traceParallelVeins, traceSecondaryVeins, traceTertiaryVeins } from './venation';

/** Distance fields of the margin and of the three orders of veins of one leaf shape. */
export interface LeafAnatomy {
  bounds: Bounds;
  margin: DistanceField;
  primary: DistanceField;
  secondary: DistanceField;
  tertiary: DistanceField;
}

const anatomyCache = new WeakMap<LeafShape, LeafAnatomy>();

function computeAnatomy(shape: LeafShape): LeafAnatomy {
  const { outline, unit, venation, primaryVeinRadius } = shape;
  const random = createRandom('venation');
  const halfWidth = Math.max(...outline.map(([x]) => Math.abs(x))) + 0.004;
  const bottom = Math.min(...outline.map(([, y]) => y)) - 0.004;
  const bounds = { left: -halfWidth, right: halfWidth, bottom, top: 1.004 };
  const margin = new DistanceField(bounds, unit * 1.1).addStroke(outline).negateOutside(outline);
  const primary = new DistanceField(bounds, unit);
  const secondary = new DistanceField(bounds, unit * 0.5);
  const tertiary = new DistanceField(bounds, unit * 0.15);
  for (const vein of shape.primaryVeins) {
    const simplifiedVein = createArray(34, (step) => getPathPoint(vein, step / 33));
    primary.addStroke(simplifiedVein, primaryVeinRadius, primaryVeinRadius * 0.12);
  }
  if ('parallelVeinCount' in venation) {
    for (const vein of traceParallelVeins(shape, venation.parallelVeinCount)) {
      secondary.addStroke(vein, unit * 0.006, unit * 0.002);
    }
  } else {
    const secondaryVeins = traceSecondaryVeins(shape, venation, margin, random);
    for (const vein of secondaryVeins) secondary.addStroke(vein, unit * 0.011, unit * 0.001);
    const parentVeins = [...shape.primaryVeins, ...secondaryVeins];
    for (const vein of traceTertiaryVeins(shape, parentVeins, margin, random)) {
      tertiary.addStroke(vein, unit * 0.003, 0);
    }
  }
  return { bounds, margin, primary, secondary, tertiary };
}

export function getAnatomy(shape: LeafShape): LeafAnatomy {
  const anatomy = anatomyCache.get(shape) ?? computeAnatomy(shape);
  anatomyCache.set(shape, anatomy);
  return anatomy;
}
