import {
  DARK_TEXT_COLOR,
  getContrastTextColor,
  getGradientShade,
  LIGHT_TEXT_COLOR,
} from './colors';

/** Relative luminance as WCAG 2.2 defines it, without rounding. */
function computeLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(leftHex, rightHex) {
  const ratio = (computeLuminance(leftHex) + 0.05) / (computeLuminance(rightHex) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function sampleColors(step) {
  return Array.from(
    { length: Math.ceil(2 ** 24 / step) },
    (_, index) => `#${(index * step).toString(16).padStart(6, '0')}`,
  );
}

test('case 18: #E87722 gets dark text and #F56600 white text', () => {
  expect(getContrastTextColor('#E87722')).toBe(DARK_TEXT_COLOR);
  expect(getContrastTextColor('#F56600')).toBe(LIGHT_TEXT_COLOR);
});

test('the text color follows the exact WCAG ratio for colors near 3:1', () => {
  const colors = sampleColors(101).filter(
    (hex) => Math.abs(computeContrast(hex, LIGHT_TEXT_COLOR) - 3) < 0.03,
  );

  expect(colors.length).toBeGreaterThan(1000);
  expect(colors.filter((hex) => getContrastTextColor(hex) === DARK_TEXT_COLOR)).toEqual(
    colors.filter((hex) => computeContrast(hex, LIGHT_TEXT_COLOR) < 3),
  );
});

test('a gradient shade never has less contrast with the text than its base color', () => {
  const failingColors = sampleColors(4099).filter((hex) => {
    const textColor = getContrastTextColor(hex);
    return computeContrast(getGradientShade(hex), textColor) < computeContrast(hex, textColor);
  });

  expect(failingColors).toEqual([]);
});
