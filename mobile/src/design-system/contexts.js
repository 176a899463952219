import { createContext } from 'react';
import { lightTheme } from './theme.js';
import { maxFontScales } from './tokens/typography.js';

export const ThemeContext = createContext(lightTheme);

export const HapticsContext = createContext(null);

export const DateTimePickerContext = createContext(null);

/** The ids of the open bottom sheets, topmost last. */
export const OpenSheetIdsContext = createContext([]);

/** A function that adds a sheet id to OpenSheetIdsContext and returns the function to remove it. */
export const RegisterSheetContext = createContext(null);

/** The header and footer content of the enclosing bottom sheet, or null outside a sheet. */
export const SheetContentContext = createContext(null);

/** `{ isRaised, setIsRaised }`; see useRaisedToast. */
export const RaisedToastContext = createContext(null);

/** Limits the font scale in a bar that does not scroll, so that it leaves room for the content. */
export const MaxFontScaleContext = createContext(maxFontScales.body);
