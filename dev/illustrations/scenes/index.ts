import sharp from 'sharp';

import { createRandom, type Random } from '../math/random';

import { drawFarmyard } from './farmyard';
import { drawLaboratory } from './laboratory';
import {
  drawIrrigatedMaize,
  drawOliveGrove,
  drawOrchard,
  drawRainyFields,
  drawVineyard,
  drawWheatField,
} from './landscapes';
import { joinMarkup, SCENE_HEIGHT, SCENE_WIDTH, type Markup } from './svg';

type Scene = (random: Random) => Markup;

/** The scene at index 0 is written to scene-1.webp, and so on. */
export const SCENES: readonly Scene[] = [
  drawOliveGrove,
  drawVineyard,
  drawWheatField,
  drawIrrigatedMaize,
  drawOrchard,
  drawRainyFields,
  drawLaboratory,
  drawFarmyard,
];

export function renderScene(drawScene: Scene): Promise<Buffer> {
  const content = joinMarkup(drawScene(createRandom('scene')));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">${content}</svg>`;
  return sharp(Buffer.from(svg)).webp({ quality: 88, smartSubsample: true }).toBuffer();
}
