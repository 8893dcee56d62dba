import moment from 'moment';

import { buildWeather, type DayOverrides } from '@/test/factories/weather';

import { findHeadlineCaution, findRowCaution, listCautions } from './weatherCautions';

function listCurrentCautions(overrides: DayOverrides) {
  return listCautions(buildWeather(overrides), Date.now());
}

test.each([
  [{ daytimeWindMs: 3.5 }, 'wind', 'spreading'],
  [{ daytimeWindMs: 4 }, 'wind', 'spreading'],
  [{ daytimeWindMs: 4.1 }, 'wind', 'both'],
  [{ precipMm: 2 }, 'rain', 'spraying'],
  [{ precipMm: 20 }, 'heavyRain', 'both'],
  [{ tMin: 0 }, 'frost', 'both'],
  [{ tMax: 28.1 }, 'heat', 'spraying'],
])('%j is a %s caution against %s', (fields, kind, affects) => {
  expect(listCurrentCautions({ 0: fields })).toMatchObject([{ kind, affects, offset: 0 }]);
});

test('values just inside every threshold have no caution', () => {
  const fields = { windMs: 9, daytimeWindMs: 3.4, precipMm: 1.9, tMin: 0.1, tMax: 28 };

  expect(listCurrentCautions({ 0: fields })).toEqual([]);
});

test('20 mm over two days cautions against spreading on the first', () => {
  const cautions = listCurrentCautions({ 0: { precipMm: 1 }, 1: { precipMm: 19 } });

  expect(cautions[0]).toMatchObject({ kind: 'heavyRainAhead', offset: 0, value: 20 });
});

test('a past day has no caution', () => {
  expect(listCurrentCautions({ [-1]: { tMin: -5 } })).toEqual([]);
});

test.each([
  [24 * 60, 1],
  [24 * 60 + 1, 0],
])('a forecast that is %d minutes old has %d cautions', (ageMinutes, expectedCount) => {
  const weather = buildWeather({ 3: { tMin: -5 } }, moment().subtract(ageMinutes, 'minutes'));

  expect(listCautions(weather, Date.now())).toHaveLength(expectedCount);
});

describe('the headline', () => {
  test('is about today when today has a caution', () => {
    const cautions = listCurrentCautions({ 0: { daytimeWindMs: 6 }, 3: { precipMm: 24 } });

    expect(findHeadlineCaution(cautions)).toMatchObject({ kind: 'wind', offset: 0 });
  });

  test('is otherwise the most severe caution', () => {
    const cautions = listCurrentCautions({ 1: { daytimeWindMs: 6 }, 3: { precipMm: 24 } });

    expect(findHeadlineCaution(cautions)).toMatchObject({ kind: 'heavyRain', offset: 3 });
  });
});

test.each([
  ['foliar', { 0: { daytimeWindMs: 6 } }, 'wind'],
  ['foliar', { 1: { precipMm: 3 } }, 'rain'],
  ['foliar', { 2: { precipMm: 3 } }, undefined],
  ['topdress', { 0: { precipMm: 3 } }, undefined],
  ['topdress', { 1: { precipMm: 24 } }, 'heavyRainAhead'],
  ['base', { 0: { tMin: -2 } }, 'frost'],
  ['fertigation', { 0: { daytimeWindMs: 6 } }, undefined],
] as const)('a %s row with %j has the caution %s', (fertType, overrides, expectedKind) => {
  expect(findRowCaution(listCurrentCautions(overrides), fertType)?.kind).toBe(expectedKind);
});
