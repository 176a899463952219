export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screen: 16,
};

export const radii = { small: 8, control: 12, card: 16, sheet: 24, header: 32, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 46,
  largeButton: 52,
  field: 50,
  floatingButton: 56,
  floatingButtonClearance: 88,
  tabBar: 64,
};

export const lightElevation = {
  card: { boxShadow: '0 2px 8px rgba(23, 16, 41, 0.05)' },
  raised: { boxShadow: '0 8px 24px rgba(23, 16, 41, 0.12)' },
  floating: { boxShadow: '0 6px 16px rgba(109, 41, 217, 0.36)' },
};

export const darkElevation = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.24)' },
  raised: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.44)' },
  floating: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.52)' },
};
