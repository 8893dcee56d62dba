/** The thresholds are model-labelled, from published spraying and spreading guidance. */
import type {
  FertilisationType,
  WeatherDayResponse,
  WeatherResponse,
} from '@/store/api/generated/publicApi';

import { listCalendarDays, type CalendarDay } from './weatherDays';

const MAX_FORECAST_AGE_MS = 24 * 60 * 60 * 1000;
const MAX_SPRAYING_WIND_MS = 4;
const MAX_SPREADING_WIND_MS = 3.4;
const MAX_SPRAYING_TEMPERATURE_C = 28;
const FROST_TEMPERATURE_C = 0;
const WASH_OFF_RAIN_MM = 2;
const HEAVY_RAIN_MM = 20;

/** In descending order of severity. */
const CAUTION_KINDS = ['heavyRain', 'frost', 'heavyRainAhead', 'wind', 'heat', 'rain'] as const;

export type CautionKind = (typeof CAUTION_KINDS)[number];
export type Operation = 'spraying' | 'spreading';

export interface Caution extends Pick<CalendarDay, 'date' | 'offset'> {
  kind: CautionKind;
  /** The measure that crossed its threshold, in mm, °C or m/s. */
  value: number;
  affects: Operation | 'both';
}

type Finding = Pick<Caution, 'kind' | 'value' | 'affects'>;

const OPERATION_BY_FERT_TYPE: Record<FertilisationType, Operation | null> = {
  base: 'spreading',
  topdress: 'spreading',
  foliar: 'spraying',
  fertigation: null,
};

export function isForecastStale(weather: WeatherResponse, nowMs: number): boolean {
  return nowMs - Date.parse(weather.updatedAt) > MAX_FORECAST_AGE_MS;
}

function evaluateDay(day: WeatherDayResponse, nextDayPrecipMm = 0): Finding[] {
  const { precipMm, tMin, tMax, daytimeWindMs } = day;
  const precip48HoursMm = precipMm + nextDayPrecipMm;
  const hasHeavyRain = precipMm >= HEAVY_RAIN_MM;
  const findings: Finding[] = [];

  if (hasHeavyRain) findings.push({ kind: 'heavyRain', value: precipMm, affects: 'both' });
  if (tMin <= FROST_TEMPERATURE_C) findings.push({ kind: 'frost', value: tMin, affects: 'both' });
  if (!hasHeavyRain && precip48HoursMm >= HEAVY_RAIN_MM) {
    findings.push({ kind: 'heavyRainAhead', value: precip48HoursMm, affects: 'spreading' });
  }
  if (daytimeWindMs > MAX_SPREADING_WIND_MS) {
    const affects = daytimeWindMs > MAX_SPRAYING_WIND_MS ? 'both' : 'spreading';
    findings.push({ kind: 'wind', value: daytimeWindMs, affects });
  }
  if (tMax > MAX_SPRAYING_TEMPERATURE_C) {
    findings.push({ kind: 'heat', value: tMax, affects: 'spraying' });
  }
  if (!hasHeavyRain && precipMm >= WASH_OFF_RAIN_MM) {
    findings.push({ kind: 'rain', value: precipMm, affects: 'spraying' });
  }
  return findings;
}

/** Cautions from today on, by date and then severity. A forecast older than a day has none. */
export function listCautions(weather: WeatherResponse, nowMs: number): Caution[] {
  if (isForecastStale(weather, nowMs)) return [];
  return listCalendarDays(weather, nowMs).flatMap(({ date, offset, values }, index, days) => {
    if (offset < 0 || !values) return [];
    const findings = evaluateDay(values, days[index + 1]?.values?.precipMm);
    return findings.map((finding) => ({ ...finding, date, offset }));
  });
}

/** What `cautions`, of which there is at least one, advise against together. */
export function getAffectedOperation(cautions: readonly Caution[]): Caution['affects'] {
  return cautions
    .map(({ affects }) => affects)
    .reduce((combined, affects) => (combined === affects ? combined : 'both'));
}

/** Today's most severe caution, or else the first of the most severe kind in the coming days. */
export function findHeadlineCaution(cautions: readonly Caution[]): Caution | undefined {
  return (
    cautions.find(({ offset }) => offset === 0) ??
    CAUTION_KINDS.flatMap((kind) => cautions.filter((caution) => caution.kind === kind))[0]
  );
}

/** The first caution, today or tomorrow, against the operation that `fertType` needs. */
export function findRowCaution(
  cautions: readonly Caution[],
  fertType: FertilisationType,
): Caution | undefined {
  const operation = OPERATION_BY_FERT_TYPE[fertType];
  if (!operation) return undefined;
  const caution = cautions.find(
    ({ offset, affects }) => offset <= 1 && (affects === operation || affects === 'both'),
  );
  return caution && { ...caution, affects: operation };
}
