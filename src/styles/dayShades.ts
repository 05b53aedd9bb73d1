import type {ShadeLevel} from '../domain/reports/daySummary';

export interface DayShade {
  background: string;
  /** Has a contrast of at least 4.5 on background. */
  text: string;
}

export type DayShades = Record<
  'positive' | 'negative',
  Record<ShadeLevel, DayShade>
>;

export const lightDayShades: DayShades = {
  positive: {
    1: {background: '#DCFCE7', text: '#14532D'},
    2: {background: '#A7F0C1', text: '#14532D'},
    3: {background: '#5FD992', text: '#052E16'},
    4: {background: '#15803D', text: '#FFFFFF'},
  },
  negative: {
    1: {background: '#FEE2E2', text: '#7F1D1D'},
    2: {background: '#FDBABA', text: '#7F1D1D'},
    3: {background: '#F87171', text: '#450A0A'},
    4: {background: '#B91C1C', text: '#FFFFFF'},
  },
};

export const darkDayShades: DayShades = {
  positive: {
    1: {background: '#12301F', text: '#DCFCE7'},
    2: {background: '#14532D', text: '#DCFCE7'},
    3: {background: '#15803D', text: '#FFFFFF'},
    4: {background: '#4ADE80', text: '#052E16'},
  },
  negative: {
    1: {background: '#3B1A22', text: '#FEE2E2'},
    2: {background: '#7F1D1D', text: '#FEE2E2'},
    3: {background: '#B91C1C', text: '#FFFFFF'},
    4: {background: '#F87171', text: '#450A0A'},
  },
};
