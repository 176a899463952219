import { useContext } from 'react';
import { ThemeContext } from '../contexts.js';

export function useTheme() {
  return useContext(ThemeContext);
}
