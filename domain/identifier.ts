import type { DisorderResponse, Organ, Symptom } from '@/store/api/generated/publicApi';

export const ORGANS: readonly Organ[] = ['old_leaf', 'young_leaf', 'fruit', 'root'];
export const SYMPTOMS: readonly Symptom[] = [
  'yellowing',
  'necrosis',
  'spots',
  'curling',
  'reddening',
  'deformation',
];

export interface DisorderFilter {
  organ: Organ | null;
  symptoms: Symptom[];
}

export const EMPTY_FILTER: DisorderFilter = { organ: null, symptoms: [] };

type Signs = Pick<DisorderResponse, 'organs' | 'symptoms'>;

export interface FilterResult<Disorder> {
  /** Disorders that show first on the chosen organ precede the others. */
  matches: Disorder[];
  /** The number of matches with each organ in place of the chosen one. */
  organCounts: Record<Organ, number>;
  /** The number of matches with each symptom added to the chosen ones. */
  symptomCounts: Record<Symptom, number>;
}

/** A key that is repeated in `keys` counts once. */
function incrementCounts<Key extends string>(counts: Record<Key, number>, keys: Key[]): void {
  keys.forEach((key, index) => {
    if (keys.indexOf(key) === index) counts[key] += 1;
  });
}

/** A match has the filter's organ and every one of its symptoms. */
export function filterDisorders<Disorder extends Signs>(
  disorders: readonly Disorder[],
  { organ, symptoms }: DisorderFilter,
): FilterResult<Disorder> {
  const organCounts = { old_leaf: 0, young_leaf: 0, fruit: 0, root: 0 };
  const symptomCounts = {
    yellowing: 0,
    necrosis: 0,
    spots: 0,
    curling: 0,
    reddening: 0,
    deformation: 0,
  };
  const primaryMatches: Disorder[] = [];
  const secondaryMatches: Disorder[] = [];

  for (const disorder of disorders) {
    if (!symptoms.every((symptom) => disorder.symptoms.includes(symptom))) continue;
    incrementCounts(organCounts, disorder.organs);

    const organIndex = organ ? disorder.organs.indexOf(organ) : 0;
    if (organIndex === -1) continue;
    incrementCounts(symptomCounts, disorder.symptoms);
    (organIndex === 0 ? primaryMatches : secondaryMatches).push(disorder);
  }
  return { matches: [...primaryMatches, ...secondaryMatches], organCounts, symptomCounts };
}

/** Every symptom, from the most to the least common among `disorders`. */
export function sortSymptomsByFrequency(disorders: readonly Signs[]): Symptom[] {
  const { symptomCounts } = filterDisorders(disorders, EMPTY_FILTER);
  return [...SYMPTOMS].sort((first, second) => symptomCounts[second] - symptomCounts[first]);
}

export function isFilterEmpty({ organ, symptoms }: DisorderFilter): boolean {
  return organ === null && symptoms.length === 0;
}

export function toggleOrgan(filter: DisorderFilter, organ: Organ): DisorderFilter {
  return { ...filter, organ: filter.organ === organ ? null : organ };
}

export function toggleSymptom(filter: DisorderFilter, symptom: Symptom): DisorderFilter {
  const symptoms = filter.symptoms.includes(symptom)
    ? filter.symptoms.filter((it) => it !== symptom)
    : [...filter.symptoms, symptom];
  return { ...filter, symptoms };
}

export interface FilterRemoval {
  option: Organ | Symptom;
  filter: DisorderFilter;
  matchCount: number;
}

/** Each chosen option whose removal alone would leave at least one match. */
export function listFilterRemovals(
  disorders: readonly Signs[],
  filter: DisorderFilter,
): FilterRemoval[] {
  return [
    ...filter.symptoms.map((option) => ({ option, filter: toggleSymptom(filter, option) })),
    ...(filter.organ ? [{ option: filter.organ, filter: toggleOrgan(filter, filter.organ) }] : []),
  ]
    .map((it) => ({ ...it, matchCount: filterDisorders(disorders, it.filter).matches.length }))
    .filter(({ matchCount }) => matchCount > 0);
}
