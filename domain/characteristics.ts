export interface Characteristic {
  /** Absent for a line of free text. */
  label?: string;
  value: string;
}

/** A short label, a colon and a space: a ratio (1:10) or an address does not match. */
const LABELLED_LINE_PATTERN = /^([^:]{1,40}?)\s*:\s+(.+)$/;

/** Splits an editor's text into lines, and each "Label: value" line into its two parts. */
export function parseCharacteristics(text: string): Characteristic[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line) => {
      const [, label, value = line] = LABELLED_LINE_PATTERN.exec(line) ?? [];
      return { label, value };
    });
}
