/** Red and green mean the sign of money, so no category uses them. */
export const CATEGORY_COLORS = {
  orange: '#EA580C',
  pink: '#DB2777',
  gold: '#CA8A04',
  blue: '#3B82F6',
  violet: '#8B5CF6',
  cyan: '#0891B2',
  slate: '#64748B',
  teal: '#0D9488',
  magenta: '#C026D3',
  sky: '#0284C7',
  stone: '#78716C',
} as const;

const INCOME_SOURCE_COLORS = [
  '#6366F1',
  '#A5B4FC',
  '#4338CA',
  '#818CF8',
  '#6D28D9',
] as const;

/** Returns the chart colour of the income source at sourceIndex. */
export function getIncomeSourceColor(sourceIndex: number): string {
  return (
    INCOME_SOURCE_COLORS[sourceIndex % INCOME_SOURCE_COLORS.length] ??
    INCOME_SOURCE_COLORS[0]
  );
}
