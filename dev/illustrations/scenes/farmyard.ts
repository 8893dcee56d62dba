import { createArray } from '../math/scalar';

import { drawCloud } from './landscapes';
import { drawRoundTree } from './plants';
import {
  drawBackground,
  drawCircle,
  drawEllipse,
  drawFurrows,
  drawHill,
  drawRectangle,
  fillPath,
  INK,
  strokePath,
  SUN,
  transformMarkup,
  WHITE,
  type Markup,
} from './svg';

const TRACTOR_RED = '#E2543C';

function drawWheel(): Markup {
  const lug = drawRectangle([-10, -104], [20, 20], INK, 4);
  return [
    createArray(18, (index) => transformMarkup([0, 0], 1, lug, index * 20)),
    drawCircle(0, 0, 95, INK),
    drawCircle(0, 0, 56, SUN),
    drawCircle(0, 0, 38, '#EDB548'),
    drawCircle(0, 0, 14, INK),
  ];
}

function drawTractor(): Markup {
  return [
    drawEllipse([0, 0], [250, 14], '#21202B26'),
    strokePath('M-120 -190V-280l-12 -14', INK, 11),
    drawRectangle([-190, -116], [330, 44], '#3B3A4A', 10),
    fillPath('M-30 -180L-8 -318H130L152 -180Z', '#DDF1FB'),
    strokePath(
      'M-30 -180L-8 -318H130L152 -180M62 -318V-190M-20 -204L14 -228M4 -242L24 -216',
      INK,
      9,
    ),
    drawRectangle([-30, -338], [184, 26], TRACTOR_RED, 12),
    fillPath('M-214 -108V-164Q-214 -192 -184 -194L-30 -202L0 -186H150V-108Z', TRACTOR_RED),
    strokePath('M-160 -168V-134M-138 -168V-134M-116 -168V-134', '#A93423', 8),
    drawRectangle([-218, -172], [22, 22], SUN, 7),
    transformMarkup([104, -104], 1, drawWheel()),
    strokePath('M-14 -112A118 118 0 0 1 214 -148', '#C4412C', 20),
    transformMarkup([-146, -66], 0.64, drawWheel()),
  ];
}

function drawBag(colour: string): Markup {
  return [
    fillPath(
      'M-58 -160H58Q52 -146 58 -130Q68 -80 58 -24Q54 -12 60 0H-60Q-54 -12 -58 -24Q-68 -80 -58 -130Q-52 -146 -58 -160Z',
      WHITE,
    ),
    fillPath('M-58 -160H58L55 -142H-55ZM-62 -106H62Q65 -72 61 -40H-61Q-65 -72 -62 -106Z', colour),
    fillPath('M-20 -54C-22 -82 -4 -94 22 -94C22 -66 6 -52 -20 -54Z', WHITE),
    strokePath('M-14 -60L8 -80', colour, 3),
    strokePath('M-46 -12H46', '#C9CFD4', 2.5, '5 7'),
  ];
}

export function drawFarmyard(): Markup {
  const pallet = [
    drawEllipse([0, 22], [220, 12], '#21202B26'),
    drawRectangle([-195, 0], [390, 12], '#8A5A34', 3),
    [-185, -20, 145].map((x) => drawRectangle([x, 10], [40, 14], '#6B4426')),
    transformMarkup([-62, -152], 1, drawBag('#287097')),
    transformMarkup([62, -152], 1, drawBag('#E08A2B')),
    ['#007A5E', '#6B2FA0', '#007A5E'].map((colour, index) =>
      transformMarkup([(index - 1) * 126, 0], 1, drawBag(colour)),
    ),
  ];
  return [
    drawBackground('#DFF7EF'),
    drawCircle(590, 170, 80, SUN),
    transformMarkup([1010, 140], 0.9, drawCloud(WHITE)),
    drawHill([230, 215, 290, 300, 250], '#8EE2C4'),
    [70, 130, 190].map((x) => transformMarkup([x, 232], 1, drawRoundTree(INK))),
    drawHill([360, 335, 330, 340, 370], '#1FCE9F', drawFurrows([600, 200], '#6FE0BF')),
    drawHill([510, 495, 505, 520, 500], '#DDB276'),
    transformMarkup([280, 570], 1, pallet),
    transformMarkup([850, 594], 1.15, drawTractor()),
    drawHill([640, 650, 635, 655, 640], INK),
  ];
}
