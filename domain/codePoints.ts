/** A text's length as the server counts it; `length` would count most emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
