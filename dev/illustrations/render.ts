/**
 * Renders the images of the sample catalogue.
 *
 * Usage: npx tsx dev/illustrations/render.ts [cropId | scenes]...
 * Without arguments it renders every crop and the scenes.
 */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { renderCropIcon } from './cropIcon';
import { renderDisorderImage, renderIdentifierLeaf } from './disorderImage';
import { RECIPES_BY_CROP_ID } from './recipes';
import { STAGES, type CropRecipes } from './recipes/recipe';
import { renderScene, SCENES } from './scenes';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const IMAGE_DIRECTORY = 'dev/catalogue/images';
const DISORDER_IMAGE_SIZE_PX = 1200;
const SCENES_TARGET = 'scenes';

async function writeImage(relativePath: string, image: Buffer): Promise<void> {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, image);
  process.stdout.write(`${relativePath} (${Math.round(image.length / 1000)} kB)\n`);
}

async function writeCropImages(cropId: string, recipes: CropRecipes): Promise<void> {
  await writeImage(`${IMAGE_DIRECTORY}/crops/${cropId}.webp`, await renderCropIcon(cropId));
  for (const [disorderKey, recipe] of Object.entries(recipes)) {
    const disorderId = `${cropId}-${disorderKey}`;
    for (const stage of STAGES) {
      const image = await renderDisorderImage(disorderId, recipe, stage, DISORDER_IMAGE_SIZE_PX);
      await writeImage(`${IMAGE_DIRECTORY}/disorders/${disorderId}-${stage}.webp`, image);
    }
  }
  if (cropId === 'grapevine') {
    await writeImage('assets/art/identifier-leaf.webp', await renderIdentifierLeaf());
  }
}

async function writeSceneImages(): Promise<void> {
  for (const [index, scene] of SCENES.entries()) {
    await writeImage(`${IMAGE_DIRECTORY}/scenes/scene-${index + 1}.webp`, await renderScene(scene));
  }
}

async function renderTargets(requestedTargets: readonly string[]): Promise<void> {
  const allTargets = [...Object.keys(RECIPES_BY_CROP_ID), SCENES_TARGET];
  const unknownTarget = requestedTargets.find((target) => !allTargets.includes(target));
  if (unknownTarget !== undefined) {
    throw new Error(`Unknown target "${unknownTarget}"; expected one of ${allTargets.join(', ')}`);
  }
  const targets = requestedTargets.length > 0 ? requestedTargets : allTargets;
  for (const [cropId, recipes] of Object.entries(RECIPES_BY_CROP_ID)) {
    if (targets.includes(cropId)) await writeCropImages(cropId, recipes);
  }
  if (targets.includes(SCENES_TARGET)) await writeSceneImages();
}

sharp.concurrency(1);
renderTargets(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
