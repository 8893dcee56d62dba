import { getPathPoint } from '../math/path';
import type { Random } from '../math/random';
import { createArray } from '../math/scalar';

import * as plants from './plants';
import {
  drawBackground,
  drawCircle,
  drawFurrows,
  drawHill,
  drawRectangle,
  fillPath,
  strokePath,
  SUN,
  traceRidge,
  transformMarkup,
  WHITE,
  type Markup,
} from './svg';

export function drawCloud(colour: string): Markup {
  return [
    drawRectangle([-100, -44], [200, 44], colour, 22),
    drawCircle(-30, -50, 42, colour),
    drawCircle(32, -42, 32, colour),
  ];
}

function drawFarmhouse(): Markup {
  return [
    drawRectangle([-60, -52], [120, 62], WHITE),
    fillPath('M-72 -50L-48 -84H48L72 -50Z', '#D9663F'),
    drawRectangle([-10, -28], [20, 38], '#287097', 3),
    [-44, 28].map((x) => drawRectangle([x, -34], [16, 16], '#287097', 2)),
  ];
}

/** Spaces `count` plants evenly along the ridge through `levels`. */
function drawRow(
  levels: readonly number[],
  count: number,
  scale: number,
  drawPlant: () => Markup,
): Markup {
  const ridge = traceRidge(levels);
  return createArray(count, (index) =>
    transformMarkup(getPathPoint(ridge, (index + 0.5) / count), scale, drawPlant()),
  );
}

export function drawOliveGrove(random: Random): Markup {
  const drawTree = (): Markup => plants.drawOliveTree(random);
  return [
    drawBackground('#FFF1D2'),
    drawCircle(880, 190, 92, SUN),
    transformMarkup([520, 150], 0.9, drawCloud(WHITE)),
    drawHill([290, 240, 300, 320, 250], '#DCDCA0'),
    drawRow([316, 268, 326, 346, 278], 15, 0.22, drawTree),
    drawHill([400, 380, 350, 370, 410], '#E8C478'),
    drawRow([440, 420, 392, 410, 450], 8, 0.48, drawTree),
    drawHill([500, 520, 500, 470, 490], '#D69A52', drawFurrows([640, 280], '#E8BC7C')),
    transformMarkup([250, 610], 1.75, drawTree()),
    transformMarkup([690, 560], 1.05, drawTree()),
    transformMarkup([1010, 600], 1.4, drawTree()),
    drawHill([650, 640, 660, 630, 645], '#8A5A34'),
  ];
}

export function drawVineyard(): Markup {
  const distantRows = createArray(16, (index) =>
    strokePath(`M${330 + index * 44} 300L${index * 130 - 330} 520`, '#1A9C6E', 17),
  );
  return [
    drawBackground('#F1E6FB'),
    drawCircle(300, 210, 96, '#FFC98A'),
    transformMarkup([640, 130], 0.8, drawCloud(WHITE)),
    drawHill([230, 280, 220, 200, 260], '#CDB8EC'),
    drawHill([330, 320, 300, 260, 290], '#8EE2C4'),
    transformMarkup([900, 268], 0.9, drawFarmhouse()),
    [800, 1000, 1036].map((x) => transformMarkup([x, 276], 0.85, plants.drawCypress('#00664F'))),
    drawHill([370, 335, 325, 340, 380], '#BDEBB8', distantRows),
    drawHill([500, 480, 490, 510, 490], '#E9C891'),
    strokePath('M0 476H1200M0 416H1200', '#8A6A48', 2.5),
    createArray(5, (index) => transformMarkup([120 + index * 240, 630], 1.9, plants.drawVine())),
    drawHill([630, 612, 618, 630, 610], '#382A73'),
  ];
}

export function drawWheatField(random: Random): Markup {
  const drawEars = (count: number, scale: number, colour: string): Markup =>
    createArray(count, (index) =>
      transformMarkup(
        [((index + random(0.2, 0.8)) * 1200) / count, 690 + random(0, 60)],
        scale * (1 + Math.abs(index / (count - 1) - 0.5) * 0.9),
        plants.drawWheatEar(colour),
        random(-3, 10),
      ),
    );
  return [
    drawBackground('#FFE9C7'),
    drawCircle(640, 220, 110, WHITE),
    drawHill([290, 250, 300, 320, 260], '#F3CE7B'),
    [330, 390, 446].map((x, index) =>
      transformMarkup([x, 256 + index * 9], 1, plants.drawRoundTree('#5A4A1C')),
    ),
    drawHill([390, 360, 345, 360, 400], '#EDB548', drawFurrows([620, 230], '#F8D88C')),
    drawHill([540, 500, 520, 540, 500], '#DD9A2B'),
    drawEars(22, 0.66, '#FFE3A0'),
    drawEars(11, 0.92, '#8F5712'),
  ];
}

export function drawIrrigatedMaize(): Markup {
  const steel = '#3C566B';
  const span = [
    strokePath('M0 0Q200 -44 400 0', steel, 8),
    strokePath('M0 0L70 22L130 -19L200 26L270 -19L330 22L400 0M70 22Q200 30 330 22', steel, 3),
    [70, 160, 250, 340].map((x) =>
      [-34, -12, 12, 34].map((offset) =>
        strokePath(`M${x} 30q${offset} 30 ${offset * 1.3} 150`, '#4FB0E6', 4, '3 14'),
      ),
    ),
    strokePath('M-38 190L0 0L38 190ZM-19 96H19', steel, 6),
    [-38, 38].map((x) => [drawCircle(x, 192, 17, steel), drawCircle(x, 192, 6, WHITE)]),
  ];
  return [
    drawBackground('#DDF1FB'),
    drawCircle(1020, 110, 64, SUN),
    transformMarkup([260, 120], 0.85, drawCloud(WHITE)),
    drawHill([330, 300, 330, 345, 305], '#B4E6D2'),
    drawHill([385, 375, 372, 375, 385], '#6FD3A0', drawFurrows([600, 290], '#3DB783')),
    [-200, 200, 600, 1000].map((x) => transformMarkup([x, 205], 1, span)),
    drawHill([520, 510, 520, 510, 520], '#3DB783'),
    drawRow([590, 580, 590], 14, 0.66, () => plants.drawMaizePlant('#158F64')),
    drawHill([600, 590, 604, 590, 600], '#1FA672'),
    drawRow([690, 720, 690], 7, 1.2, () => plants.drawMaizePlant('#00573F')),
  ];
}

export function drawOrchard(random: Random): Markup {
  const drawTree = (): Markup => plants.drawBlossomTree(random);
  const fallenPetals = createArray(70, () =>
    drawCircle(random(0, 1200), random(490, 670), random(2.5, 5), '#FDE3EC'),
  );
  return [
    drawBackground('#FDEEF0'),
    drawCircle(250, 150, 70, SUN),
    transformMarkup([980, 140], 0.9, drawCloud(WHITE)),
    drawHill([300, 270, 310, 260, 300], '#CDEFDD'),
    drawHill([380, 350, 360, 380, 350], '#8EE2C4'),
    drawRow([410, 384, 392, 410, 384], 9, 0.5, drawTree),
    drawHill([500, 470, 455, 470, 500], '#1FCE9F', fallenPetals),
    transformMarkup([190, 570], 1.3, drawTree()),
    transformMarkup([1010, 570], 1.3, drawTree()),
    transformMarkup([600, 600], 2.15, drawTree()),
    drawHill([630, 650, 640, 655, 625], '#007A5E'),
  ];
}

export function drawRainyFields(random: Random): Markup {
  const raindrops = createArray(120, (index) => {
    const x = (index % 20) * 62 + random(0, 50);
    const y = 200 + Math.floor(index / 20) * 62 + random(0, 40);
    return strokePath(`M${x} ${y}l-9 26`, '#FFFFFFC0', 4);
  });
  return [
    drawBackground('#A9C8DE'),
    drawHill([370, 320, 360, 390, 340], '#7FB3B4'),
    transformMarkup([330, 332], 0.85, drawFarmhouse()),
    [210, 430, 484].map((x) => transformMarkup([x, 342], 1.1, plants.drawRoundTree('#1E4A48'))),
    drawHill([470, 440, 405, 400, 430], '#4CB596', drawFurrows([860, 300], '#86D5BB')),
    drawHill([490, 480, 520, 570, 560], '#138C6E', drawFurrows([200, 340], '#45B092')),
    drawHill([640, 620, 625, 600, 610], '#0B5147'),
    raindrops,
    transformMarkup([400, 170], 1.5, drawCloud('#DCE9F3')),
    transformMarkup([900, 160], 1.4, drawCloud('#DCE9F3')),
    transformMarkup([170, 210], 1.5, drawCloud('#6786A6')),
    transformMarkup([650, 230], 1.9, drawCloud('#4E6C8F')),
    transformMarkup([1080, 220], 1.3, drawCloud('#6786A6')),
  ];
}
