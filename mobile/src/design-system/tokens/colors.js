const brandColors = {
  primary: '#6D29D9',
  destructive: '#C81E1E',
  textOnPrimary: '#FFFFFF',
  textOnPrimaryMuted: '#EDE6FD',
  gradientStart: '#6D29D9',
  gradientEnd: '#45168F',
  gradientHighlight: 'rgba(255, 255, 255, 0.06)',
};

export const lightColors = {
  ...brandColors,
  background: '#F9F7FC',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#F1EDF8',
  surfaceSelected: '#FFFFFF',
  border: 'rgba(109, 41, 217, 0.16)',
  borderStrong: '#CBC0E0',
  divider: '#EFEAF6',
  backdrop: 'rgba(15, 17, 23, 0.48)',
  skeleton: '#E9E3F3',
  controlInactive: '#8E8AA0',
  textPrimary: '#0F1117',
  textSecondary: '#4B5263',
  textTertiary: '#656C80',
  textAccent: '#6D29D9',
  success: '#15803D',
  warning: '#B45309',
  error: '#B91C1C',
};

export const darkColors = {
  ...brandColors,
  background: '#0E0B15',
  surface: '#171220',
  surfaceRaised: '#1E182B',
  surfaceMuted: '#251E35',
  surfaceSelected: '#3B3054',
  border: 'rgba(255, 255, 255, 0.09)',
  borderStrong: '#443B59',
  divider: 'rgba(255, 255, 255, 0.07)',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  skeleton: '#2C2440',
  controlInactive: '#6E6883',
  textPrimary: '#F4F2F9',
  textSecondary: '#A9A3BB',
  textTertiary: '#918BA6',
  textAccent: '#A78BFA',
  success: '#4ADE80',
  warning: '#FBBF24',
  error: '#F87171',
};

/** A toast is dark in both themes, so that it stands out from the cards under it. */
export const toastColors = {
  background: '#2C2440',
  border: 'rgba(255, 255, 255, 0.12)',
  text: '#F4F2F9',
  action: '#C4B5FD',
  success: '#4ADE80',
  error: '#FCA5A5',
  info: '#C4B5FD',
};
