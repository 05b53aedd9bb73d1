export const lightColors = {
  brand: '#6366F1',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  destructive: '#DC2626',

  header: '#4F46E5',
  headerSecondaryText: '#E0E7FF',
  headerControl: '#FFFFFF1F',
  headerCard: '#27246B',
  headerCardBorder: '#FFFFFF29',
  headerLabel: '#C7D2FE',
  headerPositive: '#6EE7B7',
  headerNegative: '#FF9494',

  barTrack: '#171545',
  chartPositive: '#10B981',
  chartNegative: '#EF4444',
  barPositiveEdge: '#6EE7B7',
  barNegativeEdge: '#FB8A8A',
  chartNeutral: '#94A3B8',

  viewfinderScrim: '#0D0F1CB3',
  receiptPaper: '#F8FAFC',
  receiptPrint: '#CBD5E1',

  background: '#F8FAFC',
  surface: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E5E7EB',
  backdrop: '#0D0F1C99',

  text: '#1F2937',
  secondaryText: '#5F6775',
  accent: '#4F46E5',
  accentTint: '#E0E7FF',
  positive: '#15803D',
  positiveTint: '#DCFCE7',
  negative: '#B91C1C',
  negativeTint: '#FEE2E2',
  warning: '#78350F',
  warningTint: '#FEF3C7',

  badge: '#FDE68A',
  badgeText: '#78350F',
  toast: '#1F2937',
  toastAction: '#A5B4FC',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  header: '#312E81',
  headerCard: '#232060',

  background: '#0D0F1C',
  surface: '#181B2E',
  muted: '#23273F',
  border: '#2E3350',
  backdrop: '#05060DB8',

  text: '#F3F4F6',
  secondaryText: '#9CA3AF',
  accent: '#A5B4FC',
  accentTint: '#2A2A5E',
  positive: '#4ADE80',
  positiveTint: '#12301F',
  negative: '#F87171',
  negativeTint: '#3B1A22',
  warning: '#FDE68A',
  warningTint: '#3A2E12',

  toast: '#2E3350',
};
