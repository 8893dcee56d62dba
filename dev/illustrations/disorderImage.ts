import { createRandom } from './math/random';
import { renderSurfaces } from './raster/renderSurfaces';
import type { Surface } from './raster/surface';
import { grapevineRecipes } from './recipes/grapevine';
import type { Recipe, Stage } from './recipes/recipe';

const BACKGROUND_COLOUR = '#EEF2EA';
const IDENTIFIER_LEAF_SIZE_PX = 256;

/** Both stages share one seed, so that they show the same plant. */
function createSurfaces(disorderId: string, recipe: Recipe, stage: Stage): Surface[] {
  return recipe({
    selectByStage: (early, advanced) => (stage === 'early' ? early : advanced),
    random: createRandom(disorderId),
  });
}

/** Returns a square WebP image whose subject survives a centred 5:4 crop. */
export function renderDisorderImage(
  disorderId: string,
  recipe: Recipe,
  stage: Stage,
  sizePx: number,
): Promise<Buffer> {
  const frame = { sizePx, widthFraction: 0.83, heightFraction: 0.76 };
  return renderSurfaces(createSurfaces(disorderId, recipe, stage), frame)
    .flatten({ background: BACKGROUND_COLOUR })
    .webp({ quality: 76, smartSubsample: true })
    .toBuffer();
}

/** Returns the magnesium-deficient vine leaf of the Home card, on a transparent background. */
export function renderIdentifierLeaf(): Promise<Buffer> {
  const recipe = grapevineRecipes['mg-deficiency'];
  const frame = { sizePx: IDENTIFIER_LEAF_SIZE_PX, widthFraction: 0.92, heightFraction: 0.92 };
  return renderSurfaces(createSurfaces('grapevine-mg-deficiency', recipe, 'advanced'), frame)
    .webp({ quality: 88 })
    .toBuffer();
}
