import type { Random } from '../math/random';
import { createArray } from '../math/scalar';

import { drawSeedling } from './plants';
import {
  drawBackground,
  drawCircle,
  drawRectangle,
  fillPath,
  INK,
  strokePath,
  SUN,
  transformMarkup,
  WHITE,
  type Markup,
} from './svg';

const GLASS = '#FFFFFFCC';
const BENCH_Y = 540;

function drawSoilJar(soilColour: string, random: Random): Markup {
  return [
    drawRectangle([-52, -140], [104, 140], GLASS, 14),
    drawRectangle([-45, -104], [90, 97], soilColour, 9),
    createArray(22, () =>
      drawCircle(random(-38, 38), random(-96, -14), random(1.5, 4), '#FFFFFF38'),
    ),
    drawRectangle([-28, -66], [56, 34], WHITE, 5),
    strokePath('M-17 -55H17M-17 -43H5', '#A9AFB8', 4),
    drawRectangle([-57, -148], [114, 16], '#463081', 6),
  ];
}

function drawTubeRack(): Markup {
  return [
    ['#F2A23C', '#1FCE9F', '#8A5CD0', '#4FB0E6'].map((colour, index) => [
      drawRectangle([index * 46 - 85, -176], [32, 164], GLASS, 16),
      drawRectangle(
        [index * 46 - 80, -130 + (index % 2) * 26],
        [22, 113 - (index % 2) * 26],
        colour,
        11,
      ),
      drawRectangle([index * 46 - 89, -180], [40, 12], WHITE, 6),
    ]),
    strokePath('M-102 -6V-84H102V-6Z', '#382A73', 12),
  ];
}

function drawMicroscope(): Markup {
  const tube = [
    drawRectangle([-14, -96], [28, 44], INK, 5),
    drawRectangle([-26, -60], [52, 120], WHITE, 10),
    drawRectangle([-26, 26], [52, 14], '#1FCE9F'),
    drawRectangle([-13, 60], [26, 30], INK, 5),
  ];
  return [
    strokePath('M10 -226C120 -210 120 -50 20 -36', '#463081', 30),
    transformMarkup([-14, -222], 1, tube, 20),
    strokePath('M-96 -92H20M0 -92L14 -30', INK, 13),
    drawRectangle([-90, -28], [190, 28], INK, 12),
    drawCircle(80, -160, 22, WHITE),
    drawCircle(80, -160, 9, '#1FCE9F'),
  ];
}

function drawWindow(): Markup {
  return [
    drawRectangle([0, 0], [400, 230], '#DDF1FB'),
    drawCircle(310, 74, 38, SUN),
    fillPath('M0 140Q90 90 200 140T400 130V230H0Z', '#8EE2C4'),
    fillPath('M0 196Q200 140 400 190V230H0Z', '#1FCE9F'),
    strokePath('M0 0H400V230H0ZM200 0V230', WHITE, 14),
  ];
}

export function drawLaboratory(random: Random): Markup {
  const flask = [
    fillPath('M-16 -150H16V-96L60 -16Q66 0 48 0H-48Q-66 0 -60 -16L-16 -96Z', GLASS),
    fillPath('M-28 -62H28L53 -16Q56 -7 46 -7H-46Q-56 -7 -53 -16Z', '#1FCE9F'),
    strokePath('M-19 -150H19', WHITE, 10),
  ];
  return [
    drawBackground('#D5D6F2'),
    transformMarkup([110, 64], 1, drawWindow()),
    drawRectangle([620, 196], [290, 14], '#463081', 7),
    ['#B98A55', '#5B3A28', '#B5573A'].map((colour, index) =>
      transformMarkup([675 + index * 90, 196], 0.6, drawSoilJar(colour, random)),
    ),
    transformMarkup([130, BENCH_Y], 1.05, drawSoilJar('#B5573A', random)),
    transformMarkup([265, BENCH_Y], 1.05, drawSoilJar('#B98A55', random)),
    transformMarkup([425, BENCH_Y - 185], 1.35, drawSeedling()),
    transformMarkup([425, BENCH_Y], 1.35, drawSoilJar('#5B3A28', random)),
    transformMarkup([650, BENCH_Y], 1.05, drawTubeRack()),
    transformMarkup([842, BENCH_Y], 1, flask),
    transformMarkup([1035, BENCH_Y], 1.1, drawMicroscope()),
    drawRectangle([0, BENCH_Y], [1200, 135], '#382A73'),
    drawRectangle([0, BENCH_Y], [1200, 30], WHITE),
    createArray(4, (index) => [
      drawRectangle([24 + index * 294, 592], [270, 100], '#463081', 12),
      drawRectangle([124 + index * 294, 620], [70, 10], '#D5D6F2', 5),
    ]),
  ];
}
