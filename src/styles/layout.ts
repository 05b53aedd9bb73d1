export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;

export const radius = {control: 12, card: 16, sheet: 20, round: 999} as const;

export const GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;
/** Only iPhones with a Home button are shorter than this. */
export const SHORT_SCREEN_HEIGHT = 750;

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.06)',
  toast: '0 6px 20px rgba(0, 0, 0, 0.2)',
  addButton: '0 4px 12px rgba(99, 102, 241, 0.4)',
};
