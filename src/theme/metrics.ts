export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { bar: 4, inset: 12, card: 20, pill: 999 };

export const GUTTER = spacing.lg;
export const TOUCH_TARGET = 44;
export const RECORD_BUTTON_SIZE = 72;

export const shadows = {
  control: '0 1px 5px rgba(0, 0, 0, 0.14)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.24)',
};
