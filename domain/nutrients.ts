/** The three nutrients of a fertiliser grade, in the grade's order. */
export const PRIMARY_NUTRIENTS = ['N', 'P2O5', 'K2O'] as const;

export type PrimaryNutrient = (typeof PRIMARY_NUTRIENTS)[number];

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

/** Writes `P2O5` as `P₂O₅`. */
export function formatFormula(code: string): string {
  return code.replace(/\d/g, (digit) => SUBSCRIPT_DIGITS.charAt(Number(digit)));
}

/** The first chemical symbol of `code`: `P` for `P2O5`, `Mg` for `MgO`. */
export function getElementSymbol(code: string): string {
  return /^[A-Z][a-z]?/.exec(code)?.[0] ?? code;
}
