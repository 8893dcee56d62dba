import type { Random } from '../math/random';
import type { Surface } from '../raster/surface';

export const STAGES = ['early', 'advanced'] as const;
export type Stage = (typeof STAGES)[number];

export interface RecipeContext {
  /** Returns the argument that belongs to the stage being drawn. */
  selectByStage<Value>(early: Value, advanced: Value): Value;
  random: Random;
}

/** Returns the surfaces of one illustration, from back to front. */
export type Recipe = (context: RecipeContext) => Surface[];

/** The recipes of one crop, keyed by disorder id without the crop prefix. */
export type CropRecipes = Record<`${string}-${'deficiency' | 'toxicity'}`, Recipe>;
