import fc from 'fast-check';

import { buildDisorder } from '@/test/factories/catalogue';

import {
  EMPTY_FILTER,
  filterDisorders,
  listFilterRemovals,
  ORGANS,
  sortSymptomsByFrequency,
  SYMPTOMS,
  toggleOrgan,
  toggleSymptom,
  type DisorderFilter,
} from './identifier';

const disorders = [
  buildDisorder({
    id: 'boron',
    organs: ['fruit', 'old_leaf'],
    symptoms: ['yellowing', 'necrosis'],
  }),
  buildDisorder({ id: 'magnesium', organs: ['old_leaf'], symptoms: ['yellowing'] }),
  buildDisorder({ id: 'iron', organs: ['young_leaf'], symptoms: ['yellowing'] }),
  buildDisorder({ id: 'salt', organs: ['old_leaf'], symptoms: ['necrosis'] }),
];

const getMatchIds = (filter: DisorderFilter) =>
  filterDisorders(disorders, filter).matches.map(({ id }) => id);

describe('filterDisorders', () => {
  test('an empty filter matches every disorder in catalogue order', () => {
    expect(getMatchIds(EMPTY_FILTER)).toEqual(['boron', 'magnesium', 'iron', 'salt']);
  });

  test('a match has every chosen symptom', () => {
    expect(getMatchIds({ organ: null, symptoms: ['yellowing', 'necrosis'] })).toEqual(['boron']);
  });

  test('disorders that show first on the chosen organ precede those that reach it later', () => {
    expect(getMatchIds({ organ: 'old_leaf', symptoms: ['yellowing'] })).toEqual([
      'magnesium',
      'boron',
    ]);
  });

  test('the count of each option equals the number of matches after choosing it', () => {
    const signsArbitrary = fc.record({
      organs: fc.array(fc.constantFrom(...ORGANS)),
      symptoms: fc.array(fc.constantFrom(...SYMPTOMS)),
    });
    const filterArbitrary = fc.record({
      organ: fc.constantFrom(null, ...ORGANS),
      symptoms: fc.subarray([...SYMPTOMS], { maxLength: 2 }),
    });
    const property = fc.property(fc.array(signsArbitrary), filterArbitrary, (items, filter) => {
      const countMatches = (change: Partial<DisorderFilter>) =>
        filterDisorders(items, { ...filter, ...change }).matches.length;
      const { organCounts, symptomCounts } = filterDisorders(items, filter);

      for (const organ of ORGANS) expect(organCounts[organ]).toBe(countMatches({ organ }));
      for (const symptom of SYMPTOMS) {
        expect(symptomCounts[symptom]).toBe(
          countMatches({ symptoms: [...filter.symptoms, symptom] }),
        );
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

test('sortSymptomsByFrequency puts the symptoms that occur first', () => {
  const symptoms = sortSymptomsByFrequency([buildDisorder({ symptoms: ['reddening'] })]);
  expect(symptoms.slice(0, 2)).toEqual(['reddening', 'yellowing']);
});

test('choosing an organ replaces the previous one', () => {
  expect(toggleOrgan({ organ: 'root', symptoms: [] }, 'fruit').organ).toBe('fruit');
});

test('choosing the same organ again clears it', () => {
  expect(toggleOrgan({ organ: 'root', symptoms: [] }, 'root').organ).toBeNull();
});

test('choosing a symptom again removes only that symptom', () => {
  const filter = toggleSymptom({ organ: null, symptoms: ['spots', 'curling'] }, 'spots');
  expect(filter.symptoms).toEqual(['curling']);
});

test('listFilterRemovals lists only the removals that leave a match', () => {
  const removals = listFilterRemovals(disorders, { organ: 'old_leaf', symptoms: ['spots'] });
  expect(removals).toEqual([
    { option: 'spots', filter: { organ: 'old_leaf', symptoms: [] }, matchCount: 3 },
  ]);
});
