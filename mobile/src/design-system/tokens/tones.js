// `text` is readable on `background` and on every surface. `solid` is for dots and chart marks.
export const lightTones = {
  violet: { text: '#6D29D9', background: '#F1EAFD', border: '#D9C8F8', solid: '#7C3AED' },
  amber: { text: '#A14A08', background: '#FEF5DC', border: '#F7D98B', solid: '#D27306' },
  slate: { text: '#475569', background: '#EEF1F6', border: '#CBD5E1', solid: '#64748B' },
  cyan: { text: '#0C6B85', background: '#E2F8FC', border: '#A3E3F0', solid: '#0891B2' },
  green: { text: '#147538', background: '#E6F8EC', border: '#AEE5C1', solid: '#16A34A' },
  red: { text: '#B91C1C', background: '#FDECEC', border: '#F9C4C4', solid: '#DC2626' },
  blue: { text: '#1D4ED8', background: '#E8F0FE', border: '#BCD3FB', solid: '#2563EB' },
  pink: { text: '#B5175A', background: '#FDEBF4', border: '#F8C4DE', solid: '#DB2777' },
};

function createDarkTone({ text, solid, rgb }) {
  return { text, solid, background: `rgba(${rgb}, 0.16)`, border: `rgba(${rgb}, 0.36)` };
}

export const darkTones = {
  violet: createDarkTone({ text: '#BBA5FC', solid: '#9466F7', rgb: '139, 92, 246' }),
  amber: createDarkTone({ text: '#FBBF24', solid: '#F59E0B', rgb: '245, 158, 11' }),
  slate: createDarkTone({ text: '#C3CCDA', solid: '#94A3B8', rgb: '148, 163, 184' }),
  cyan: createDarkTone({ text: '#4FDCF2', solid: '#06B6D4', rgb: '6, 182, 212' }),
  green: createDarkTone({ text: '#4ADE80', solid: '#22C55E', rgb: '34, 197, 94' }),
  red: createDarkTone({ text: '#FA8C8C', solid: '#EF4444', rgb: '239, 68, 68' }),
  blue: createDarkTone({ text: '#85B8FC', solid: '#3B82F6', rgb: '59, 130, 246' }),
  pink: createDarkTone({ text: '#F794C8', solid: '#EC4899', rgb: '236, 72, 153' }),
};

export const TONE_NAMES = Object.keys(lightTones);

/** Returns a valid tone for a stored colour, which another app version may have written. */
export function resolveToneName(storedColor) {
  return TONE_NAMES.includes(storedColor) ? storedColor : 'slate';
}
