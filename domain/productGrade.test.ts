import { formatGrade } from './productGrade';

test.each([
  [{ N: 8, P2O5: 15, K2O: 15 }, '8-15-15'],
  [{ N: 13, K2O: 46 }, '13-0-46'],
  [{ N: 21, SO3: 60 }, 'N 21'],
  [{ N: 33.5 }, 'N 33,5'],
  [{ N: 15.5, CaO: 26.5 }, 'Ca'],
  [{ MgO: 16, SO3: 32 }, 'Mg'],
  [{ SO3: 90 }, 'S'],
  [{}, ''],
])('the grade of %j in French is %j', (percents, expected) => {
  const composition = Object.entries(percents).map(([nutrient, percent]) => ({
    nutrient,
    percent,
  }));
  expect(formatGrade(composition, 'fr')).toBe(expected);
});
