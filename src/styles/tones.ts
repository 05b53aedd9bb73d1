import type {AmountSign} from '../domain/money/precision';
import type {ColorName} from './colors';

export const TONES = {
  accent: {background: 'accentTint', foreground: 'accent'},
  positive: {background: 'positiveTint', foreground: 'positive'},
  negative: {background: 'negativeTint', foreground: 'negative'},
  warning: {background: 'warningTint', foreground: 'warning'},
  neutral: {background: 'muted', foreground: 'secondaryText'},
  badge: {background: 'badge', foreground: 'badgeText'},
  header: {background: 'headerControl', foreground: 'onPrimary'},
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof TONES;

export const SIGN_COLORS: Record<AmountSign, ColorName> = {
  positive: 'positive',
  negative: 'negative',
  zero: 'text',
};

export const HEADER_SIGN_COLORS: Record<AmountSign, ColorName> = {
  positive: 'headerPositive',
  negative: 'headerNegative',
  zero: 'onPrimary',
};
