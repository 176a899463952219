import { getButtonColors } from './components/buttonColors.js';
import { calculateContrastRatio } from './testing/contrastRatio.js';
import { darkTheme, lightTheme } from './theme.js';
import { TONE_NAMES } from './tokens/tones.js';

const MIN_TEXT_RATIO = 4.5;
const MIN_GRAPHIC_RATIO = 3;

describe('calculateContrastRatio', () => {
  test('gives the published ratio of #767676 on white', () => {
    expect(calculateContrastRatio('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
  });

  test('composites a translucent background', () => {
    expect(calculateContrastRatio('#FFFFFF', ['rgba(0, 0, 0, 0.6)', '#FFFFFF'])).toBeCloseTo(5.74);
  });
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('contrast of the %s theme', (_colorScheme, theme) => {
  const { colors, toastColors, tones } = theme;

  function getLowestRatio(foreground, background = 'transparent') {
    const surfaces = [colors.background, colors.surface, colors.surfaceRaised];
    return Math.min(
      ...surfaces.map(surface => calculateContrastRatio(foreground, [background, surface])),
    );
  }

  test.each([
    'textPrimary',
    'textSecondary',
    'textTertiary',
    'textAccent',
    'success',
    'warning',
    'error',
  ])('%s is readable on every surface', colorName => {
    expect(getLowestRatio(colors[colorName])).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  test.each([
    ['textPrimary', 'surfaceMuted'],
    ['textSecondary', 'surfaceMuted'],
    ['textTertiary', 'surfaceMuted'],
    ['textAccent', 'surfaceMuted'],
    ['textPrimary', 'surfaceSelected'],
    ['textOnPrimary', 'primary'],
    ['textOnPrimary', 'destructive'],
    ['textOnPrimaryMuted', 'primary'],
  ])('%s is readable on %s', (textName, backgroundName) => {
    expect(getLowestRatio(colors[textName], colors[backgroundName])).toBeGreaterThanOrEqual(
      MIN_TEXT_RATIO,
    );
  });

  describe.each(TONE_NAMES)('the %s tone', toneName => {
    const tone = tones[toneName];

    test('is readable in a badge, an avatar and a banner title', () => {
      expect(getLowestRatio(tone.text, tone.background)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
    });

    test.each(['textPrimary', 'textSecondary', 'textAccent'])(
      'keeps %s readable on its background',
      colorName => {
        expect(getLowestRatio(colors[colorName], tone.background)).toBeGreaterThanOrEqual(
          MIN_TEXT_RATIO,
        );
      },
    );

    test.each(Object.entries(getButtonColors(theme, toneName)))(
      'is readable in the %s button',
      (_variant, { text, background }) => {
        expect(getLowestRatio(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
      },
    );

    test('is visible as a chart mark', () => {
      expect(getLowestRatio(tone.solid)).toBeGreaterThanOrEqual(MIN_GRAPHIC_RATIO);
    });
  });

  test.each(['text', 'action', 'success', 'error', 'info'])(
    'the %s colour of a toast is readable',
    colorName => {
      expect(getLowestRatio(toastColors[colorName], toastColors.background)).toBeGreaterThanOrEqual(
        MIN_TEXT_RATIO,
      );
    },
  );

  test.each(['gradientStart', 'gradientEnd'])(
    'the header subtitle is readable on %s under both highlights',
    colorName => {
      const layers = [colors.gradientHighlight, colors.gradientHighlight, colors[colorName]];

      expect(calculateContrastRatio(colors.textOnPrimaryMuted, layers)).toBeGreaterThanOrEqual(
        MIN_TEXT_RATIO,
      );
    },
  );
});
