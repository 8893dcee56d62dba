import { countCharacters } from './messageLimits';

export const MAX_VISIT_NOTE_LENGTH = 2000;

export type VisitGroupName = 'open' | 'scheduled' | 'finished';

interface Visit {
  status: 'open' | 'scheduled' | 'done' | 'cancelled';
  preferredDate: string;
  scheduledDate: string | null;
  updatedAt: string;
}

export function validateVisitNote(note: string): 'visit_note_too_long' | undefined {
  return countCharacters(note) > MAX_VISIT_NOTE_LENGTH ? 'visit_note_too_long' : undefined;
}

export function getVisitDate(visit: Visit): string {
  return visit.scheduledDate ?? visit.preferredDate;
}

export function getVisitGroupName({ status }: Visit): VisitGroupName {
  return status === 'open' || status === 'scheduled' ? status : 'finished';
}

/** The non-empty groups: open and scheduled visits by date, then finished ones, latest first. */
export function groupVisits<Item extends Visit>(
  visits: readonly Item[],
): { name: VisitGroupName; visits: Item[] }[] {
  const compareDates = (a: Item, b: Item): number => getVisitDate(a).localeCompare(getVisitDate(b));
  const compareUpdates = (a: Item, b: Item): number =>
    Date.parse(b.updatedAt) - Date.parse(a.updatedAt);

  return (['open', 'scheduled', 'finished'] as const)
    .map((name) => ({
      name,
      visits: visits
        .filter((visit) => getVisitGroupName(visit) === name)
        .sort(name === 'finished' ? compareUpdates : compareDates),
    }))
    .filter((group) => group.visits.length > 0);
}
