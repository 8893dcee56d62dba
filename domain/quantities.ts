/**
 * Fertiliser arithmetic. A quantity is in its rate's measure: L for `L/ha`, and otherwise kg.
 * Nothing is rounded except counts. An invalid number throws a RangeError that names the parameter.
 */
import type { RateUnit } from '@/store/api/generated/publicApi';

export type Measure = 'kg' | 'L';

/** Converts g/hL times litres to kilograms: 1,000 g/kg times 100 L/hL. */
const CONCENTRATION_DIVISOR = 100_000;
const RELATIVE_TOLERANCE = 1e-12;

interface Rate {
  /** Product per application. */
  rate: number;
  unit: RateUnit;
  sprayVolumeLPerHa?: number | null;
}

export interface TankLoads {
  fullTankCount: number;
  quantityPerFullTank: number;
  /** 0 when the full tanks cover the area exactly. */
  lastTankVolumeL: number;
  lastTankQuantity: number;
}

function assertPositive(name: string, value: number): void {
  if (!Number.isFinite(value) || value <= 0) {
    throw new RangeError(`${name} must be a finite number greater than 0, got ${value}`);
  }
}

/** Divides, and returns an integer where only floating-point error separates the quotient from it. */
function divideWithTolerance(dividend: number, divisor: number): number {
  const quotient = dividend / divisor;
  const nearestInteger = Math.round(quotient);
  const isInteger = Math.abs(quotient - nearestInteger) <= quotient * RELATIVE_TOLERANCE;
  return isInteger ? nearestInteger : quotient;
}

export function getRateMeasure(unit: RateUnit): Measure {
  return unit === 'L/ha' ? 'L' : 'kg';
}

/** Product per hectare in one application, or null for `g/hL` without a spray volume. */
export function calculateQuantityPerHa({ rate, unit, sprayVolumeLPerHa }: Rate): number | null {
  assertPositive('rate', rate);
  if (sprayVolumeLPerHa != null) assertPositive('sprayVolumeLPerHa', sprayVolumeLPerHa);
  if (unit !== 'g/hL') return rate;
  return sprayVolumeLPerHa == null ? null : (rate * sprayVolumeLPerHa) / CONCENTRATION_DIVISOR;
}

/** Converts between kg and L, or returns null if that needs a missing density. */
export function convertQuantity({
  quantity,
  from,
  to,
  densityKgPerL,
}: {
  quantity: number;
  from: Measure;
  to: Measure;
  densityKgPerL?: number | null;
}): number | null {
  assertPositive('quantity', quantity);
  if (densityKgPerL != null) assertPositive('densityKgPerL', densityKgPerL);
  if (from === to) return quantity;
  if (densityKgPerL == null) return null;
  return to === 'kg' ? quantity * densityKgPerL : quantity / densityKgPerL;
}

/** Nutrient supplied by one application, or null if it needs a missing density or spray volume. */
export function calculateNutrientKgPerHa({
  nutrientPercent,
  densityKgPerL,
  ...rate
}: Rate & {
  /** % w/w, from 0 to 100. */
  nutrientPercent: number;
  densityKgPerL?: number | null;
}): number | null {
  if (!Number.isFinite(nutrientPercent) || nutrientPercent < 0 || nutrientPercent > 100) {
    throw new RangeError(`nutrientPercent must be from 0 to 100, got ${nutrientPercent}`);
  }
  const quantity = calculateQuantityPerHa(rate);
  if (quantity === null) return null;
  const from = getRateMeasure(rate.unit);
  const productKgPerHa = convertQuantity({ quantity, from, to: 'kg', densityKgPerL });
  return productKgPerHa === null ? null : (productKgPerHa * nutrientPercent) / 100;
}

/** The fewest whole packs that hold `quantity`. Both arguments are in the same measure. */
export function calculatePackCount({
  quantity,
  packSize,
}: {
  quantity: number;
  packSize: number;
}): number {
  assertPositive('quantity', quantity);
  assertPositive('packSize', packSize);
  return Math.ceil(divideWithTolerance(quantity, packSize));
}

/** Product in one full tank, or null for a rate per hectare without a spray volume. */
export function calculateTankQuantity({
  rate,
  unit,
  sprayVolumeLPerHa,
  tankVolumeL,
}: Rate & { tankVolumeL: number }): number | null {
  assertPositive('rate', rate);
  assertPositive('tankVolumeL', tankVolumeL);
  if (sprayVolumeLPerHa != null) assertPositive('sprayVolumeLPerHa', sprayVolumeLPerHa);
  if (unit === 'g/hL') return (rate * tankVolumeL) / CONCENTRATION_DIVISOR;
  return sprayVolumeLPerHa == null ? null : (rate * tankVolumeL) / sprayVolumeLPerHa;
}

/** Splits one application over `areaHa` into full tanks and a last part tank. */
export function calculateTankLoads({
  rate,
  unit,
  areaHa,
  sprayVolumeLPerHa,
  tankVolumeL,
}: {
  rate: number;
  unit: RateUnit;
  areaHa: number;
  sprayVolumeLPerHa: number;
  tankVolumeL: number;
}): TankLoads {
  assertPositive('areaHa', areaHa);
  const quantityPerFullTank = calculateTankQuantity({ rate, unit, sprayVolumeLPerHa, tankVolumeL });
  if (quantityPerFullTank === null || sprayVolumeLPerHa == null) {
    throw new RangeError(`sprayVolumeLPerHa is required, got ${sprayVolumeLPerHa}`);
  }

  const totalVolumeL = areaHa * sprayVolumeLPerHa;
  const tankCount = divideWithTolerance(totalVolumeL, tankVolumeL);
  const fullTankCount = Math.floor(tankCount);
  const lastTankVolumeL =
    tankCount === fullTankCount ? 0 : totalVolumeL - fullTankCount * tankVolumeL;
  return {
    fullTankCount,
    quantityPerFullTank,
    lastTankVolumeL,
    lastTankQuantity: (quantityPerFullTank * lastTankVolumeL) / tankVolumeL,
  };
}

/** Converts an oxide to its element, in any unit: 100 kg of P2O5 is 43.6 kg of P. */
export function convertToElement(amount: number, elementFactor: number): number {
  assertPositive('amount', amount);
  assertPositive('elementFactor', elementFactor);
  return amount * elementFactor;
}

export function calculateExtractionKgPerHa(extractionKgPerT: number, yieldTPerHa: number): number {
  assertPositive('extractionKgPerT', extractionKgPerT);
  assertPositive('yieldTPerHa', yieldTPerHa);
  return extractionKgPerT * yieldTPerHa;
}
