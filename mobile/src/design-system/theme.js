import { darkColors, lightColors, toastColors } from './tokens/colors.js';
import { darkElevation, lightElevation, radii, sizes, spacing } from './tokens/layout.js';
import { motion } from './tokens/motion.js';
import { darkTones, lightTones } from './tokens/tones.js';
import { fontFamilies, typography } from './tokens/typography.js';

const sharedTokens = { spacing, radii, sizes, motion, typography, fontFamilies, toastColors };

export const lightTheme = {
  ...sharedTokens,
  colorScheme: 'light',
  colors: lightColors,
  tones: lightTones,
  elevation: lightElevation,
};

export const darkTheme = {
  ...sharedTokens,
  colorScheme: 'dark',
  colors: darkColors,
  tones: darkTones,
  elevation: darkElevation,
};
