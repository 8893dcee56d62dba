import { clamp } from '../math/scalar';

/** A position whose x axis points right, y axis up and z axis at the viewer. */
export type Vector = readonly [x: number, y: number, z: number];

/** An sRGB colour written as 0xRRGGBB. */
export type Colour = number;

/** The appearance of one point of a surface. Channels are in [0, 255]. */
export class Material {
  red = 0;
  green = 0;
  blue = 0;
  /** Bump-map height, in the units of the surface's positions. */
  relief = 0;
  /** Strength of the specular highlight, in [0, 1]. */
  gloss = 0;

  reset(colour: Colour, gloss: number): void {
    this.blend(colour, 1);
    this.relief = 0;
    this.gloss = gloss;
  }

  blend(colour: Colour, opacity: number): void {
    const weight = clamp(opacity);
    this.red += ((colour >> 16) - this.red) * weight;
    this.green += (((colour >> 8) & 255) - this.green) * weight;
    this.blue += ((colour & 255) - this.blue) * weight;
  }

  scaleBrightness(factor: number): void {
    this.red *= factor;
    this.green *= factor;
    this.blue *= factor;
  }
}

/** Changes `material` at one `point` of an organ. Layers are applied in order. */
export type Layer<SurfacePoint> = (point: SurfacePoint, material: Material) => void;

/** A parametric surface over u and v in [0, 1]. Seen from its front, u runs right and v up. */
export interface Surface {
  columnCount: number;
  rowCount: number;
  getPosition(u: number, v: number): Vector;
  /** Fills `material` and returns true, or returns false where the surface is transparent. */
  paint(u: number, v: number, material: Material, isBackFace: boolean): boolean;
}
