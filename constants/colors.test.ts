import { describe, expect, test } from 'vitest';

import { darkColors, darkTones, lightColors, lightTones } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(colorPairs) {
  return colorPairs.filter((pair) => {
    const luminances = pair.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_TEXT_CONTRAST;
  });
}

describe.each([
  ['dark', darkColors, darkTones],
  ['light', lightColors, lightTones],
])('the %s theme meets WCAG AA', (_name, colors, tones) => {
  test('for every text colour on every surface', () => {
    const surfaces = [
      colors.background,
      colors.selection,
      colors.elevation.level1,
      colors.elevation.level3,
      colors.elevation.level4,
    ];
    const textColors = [
      colors.onSurface,
      colors.onSurfaceVariant,
      colors.onSurfaceMuted,
      colors.primary,
      colors.secondary,
      ...Object.values(tones).map((tone) => tone.text),
    ];
    expect(
      findLowContrastPairs(textColors.flatMap((text) => surfaces.map((surface) => [text, surface]))),
    ).toEqual([]);
  });

  test('for chips and buttons', () => {
    expect(
      findLowContrastPairs([
        ...Object.values(tones).map((tone) => [tone.text, tone.fill]),
        [colors.onPrimaryContainer, colors.primaryContainer],
        [colors.onSecondary, colors.secondary],
        [colors.secondary, colors.secondaryContainer],
        [colors.onTertiary, colors.tertiary],
        [colors.onErrorContainer, colors.errorContainer],
      ]),
    ).toEqual([]);
  });
});
