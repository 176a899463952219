import { createContext } from 'react';
import { lightTheme } from './theme.js';

export const ThemeContext = createContext(lightTheme);

export const HapticsContext = createContext(null);

export const DateTimePickerContext = createContext(null);

/** The ids of the open bottom sheets, topmost last. */
export const OpenSheetIdsContext = createContext([]);

/** A function that adds a sheet id to OpenSheetIdsContext and returns the function to remove it. */
export const RegisterSheetContext = createContext(null);

/** The header and footer content of the enclosing bottom sheet, or null outside a sheet. */
export const SheetContentContext = createContext(null);
