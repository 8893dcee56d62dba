import { buildVisit } from '@/test/factories/visit';

import { groupVisits, validateVisitNote } from './visits';

function getGroupedIds(visits: Parameters<typeof buildVisit>[0][]) {
  return groupVisits(visits.map((fields) => buildVisit(fields))).map((group) => [
    group.name,
    ...group.visits.map(({ id }) => id),
  ]);
}

test('open visits come before scheduled and finished ones', () => {
  const groups = getGroupedIds([
    { id: 'a', status: 'done' },
    { id: 'b', status: 'scheduled' },
    { id: 'c', status: 'open' },
  ]);
  expect(groups).toEqual([
    ['open', 'c'],
    ['scheduled', 'b'],
    ['finished', 'a'],
  ]);
});

test('scheduled visits are sorted by the scheduled date, not the preferred one', () => {
  const groups = getGroupedIds([
    { id: 'later', status: 'scheduled', preferredDate: '2027-01-12', scheduledDate: '2027-02-01' },
    {
      id: 'earlier',
      status: 'scheduled',
      preferredDate: '2027-01-20',
      scheduledDate: '2027-01-20',
    },
  ]);
  expect(groups).toEqual([['scheduled', 'earlier', 'later']]);
});

test('the most recently finished visit comes first', () => {
  const groups = getGroupedIds([
    { id: 'earlier', status: 'done', updatedAt: '2027-01-02T09:00:00Z' },
    { id: 'later', status: 'cancelled', updatedAt: '2027-01-09T09:00:00Z' },
  ]);
  expect(groups).toEqual([['finished', 'later', 'earlier']]);
});

test('the note limit counts an emoji once and ignores surrounding spaces', () => {
  expect(validateVisitNote(` ${'\u{1F33F}'.repeat(2000)} `)).toBeUndefined();
  expect(validateVisitNote('a'.repeat(2001))).toBe('visit_note_too_long');
});
