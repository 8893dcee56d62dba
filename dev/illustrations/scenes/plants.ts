import type { Random } from '../math/random';
import { createArray } from '../math/scalar';

import {
  drawCircle,
  drawEllipse,
  drawRectangle,
  fillPath,
  strokePath,
  transformMarkup,
  WHITE,
  type Markup,
} from './svg';

// Every plant stands on the origin and grows towards negative y.

const TREE_SHADOW = drawEllipse([6, 0], [78, 10], '#21202B1F');

export function drawRoundTree(colour: string): Markup {
  return [drawRectangle([-3, -30], [6, 36], colour), drawCircle(0, -42, 24, colour)];
}

export function drawCypress(colour: string): Markup {
  return fillPath('M0 -110C20 -70 24 -20 8 6H-8C-24 -20 -20 -70 0 -110Z', colour);
}

function scatterInCrown(count: number, content: Markup, random: Random): Markup {
  return createArray(count, (index) => {
    const radius = Math.sqrt((index + 0.5) / count);
    const x = Math.cos(index * 2.4) * radius * 80;
    const y = Math.sin(index * 2.4) * radius * 44 - 130;
    return transformMarkup([x, y], random(0.75, 1.15), content, random(-60, 60));
  });
}

function drawCrown(shadeColour: string, colour: string, highlightColour: string): Markup {
  return [
    drawCircle(60, -118, 42, shadeColour),
    drawCircle(8, -116, 44, shadeColour),
    drawCircle(-58, -116, 42, colour),
    drawCircle(30, -152, 44, colour),
    drawCircle(-22, -152, 44, highlightColour),
  ];
}

export function drawOliveTree(random: Random): Markup {
  return [
    TREE_SHADOW,
    fillPath('M-22 0C-4 -26 -8 -50 -42 -92H-24L0 -62L22 -96H38C8 -56 8 -26 22 0Z', '#5A4632'),
    drawCrown('#4F7553', '#6A9066', '#86A87B'),
    scatterInCrown(22, fillPath('M-9 0Q0 -6 9 0Q0 6 -9 0Z', '#BCD2A8'), random),
    scatterInCrown(9, drawEllipse([6, 7], [3.6, 5], '#2E2940'), random),
  ];
}

export function drawBlossomTree(random: Random): Markup {
  const flower = [
    createArray(5, (index) => transformMarkup([0, 0], 1, drawCircle(0, -4, 3, WHITE), index * 72)),
    drawCircle(0, 0, 2, '#E4688F'),
  ];
  return [
    TREE_SHADOW,
    drawCrown('#EE94B2', '#F6AFC5', '#FBC9D8'),
    strokePath('M0 -4V-62', '#54394A', 13),
    strokePath('M0 -56Q-30 -74 -42 -108M0 -60Q28 -80 38 -114M0 -60L-4 -124', '#54394A', 6),
    scatterInCrown(20, flower, random),
  ];
}

export function drawGrapeBunch(): Markup {
  return [4, 4, 3, 2, 1].map((count, row) =>
    createArray(count, (column) => {
      const x = (column - (count - 1) / 2) * 9.5;
      return drawCircle(x, row * 8.5, 5.6, (row + column) % 2 ? '#463081' : '#6B47AE');
    }),
  );
}

export function drawVine(): Markup {
  return [
    drawRectangle([-52, -122], [6, 122], '#8A6A48', 2),
    strokePath('M0 -2Q-9 -26 0 -48T0 -76M0 -58Q-20 -62 -30 -80M0 -58Q20 -62 30 -80', '#54392C', 7),
    drawCircle(36, -92, 25, '#12805C'),
    drawCircle(-30, -94, 26, '#1A9C6E'),
    drawCircle(4, -104, 30, '#2DB883'),
    transformMarkup([-24, -76], 0.72, drawGrapeBunch()),
    transformMarkup([26, -80], 0.8, drawGrapeBunch()),
  ];
}

export function drawWheatEar(colour: string): Markup {
  const grain = [
    strokePath('M0 -20V-62', colour, 1.4),
    fillPath('M0 0C-12 -8 -9 -22 0 -32C9 -22 12 -8 0 0Z', colour),
  ];
  return [
    strokePath('M0 60V-270', colour, 4.5),
    fillPath('M0 -30Q14 -110 66 -140Q30 -96 0 -10Z', colour),
    createArray(12, (index) => {
      const side = index % 2 ? 1 : -1;
      return transformMarkup([side * 2, -170 - Math.floor(index / 2) * 20], 1, grain, side * 30);
    }),
    transformMarkup([0, -280], 1, grain),
  ];
}

export function drawMaizePlant(colour: string): Markup {
  const leaf = fillPath('M0 0C10 -62 62 -76 98 -30C62 -50 28 -42 0 14Z', colour);
  const cob = [
    drawEllipse([0, -28], [10, 28], '#FFD65C'),
    fillPath('M0 6Q-20 -14 -12 -40Q0 -24 2 -14Q6 -26 13 -34Q16 -10 0 6Z', '#8FD66F'),
  ];
  return [
    strokePath('M0 0V-206', colour, 7),
    strokePath('M0 -206V-246M0 -208L-16 -236M0 -208L16 -236', '#E2B23A', 3.5),
    [-36, -96, -156].map((y) => [
      transformMarkup([0, y], 1 + y / 600, leaf),
      `<g transform="scale(-1 1)">`,
      transformMarkup([0, y - 26], 1 + y / 600, leaf),
      '</g>',
    ]),
    transformMarkup([3, -84], 0.9, cob, 24),
  ];
}

export function drawSeedling(): Markup {
  return [
    strokePath('M0 0V-44', '#00664F', 5),
    fillPath('M0 -30C-30 -28 -44 -46 -44 -64C-16 -66 0 -52 0 -30Z', '#1DB98C'),
    fillPath('M0 -40C0 -70 20 -86 50 -84C50 -56 30 -38 0 -40Z', '#007A5E'),
  ];
}
