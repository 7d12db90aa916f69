export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;

export type Macro = (typeof MACROS)[number];
export type Macros = Record<Macro, number>;

export interface MacroShare {
  macro: Macro;
  grams: number;
  kcal: number;
  percent: number;
}

const KCAL_PER_GRAM: Macros = { proteinG: 4, carbsG: 4, fatG: 9 };

export function kcalOf(macros: Macros): number {
  return MACROS.reduce((sum, macro) => sum + macros[macro] * KCAL_PER_GRAM[macro], 0);
}

/** The percentages add up to 100: the points lost in rounding down go to the largest remainders. */
export function macroShares(macros: Macros): MacroShare[] {
  const total = kcalOf(macros);
  const shares = MACROS.map((macro) => {
    const kcal = macros[macro] * KCAL_PER_GRAM[macro];
    return { macro, grams: macros[macro], kcal, percent: Math.floor((100 * kcal) / total) };
  });
  const remainderOf = ({ kcal }: MacroShare): number => (100 * kcal) % total;
  const lost = shares.reduce((rest, { percent }) => rest - percent, 100);
  const roundedUp = [...shares].sort((a, b) => remainderOf(b) - remainderOf(a)).slice(0, lost);
  return shares.map((share) =>
    roundedUp.includes(share) ? { ...share, percent: share.percent + 1 } : share,
  );
}
