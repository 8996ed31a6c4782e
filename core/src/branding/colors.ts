import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import type { TeamColors } from '../records/team';

extend([a11yPlugin]);

export const LIGHT_TEXT_COLOR = '#FFFFFF';
export const DARK_TEXT_COLOR = '#18181B';
export const DEFAULT_TEAM_COLORS: TeamColors = {
  primaryColor: '#1D3FD6',
  secondaryColor: '#38BDF8',
};

const MIN_WHITE_TEXT_CONTRAST = 3;
const SHADE_AMOUNT = 0.18;

/** Returns white, unless its contrast ratio against `backgroundHex` is below 3:1. */
export function getContrastTextColor(backgroundHex: string): string {
  const whiteContrast = colord(backgroundHex).contrast(LIGHT_TEXT_COLOR);
  return whiteContrast < MIN_WHITE_TEXT_CONTRAST ? DARK_TEXT_COLOR : LIGHT_TEXT_COLOR;
}

/** Returns a shade of `backgroundHex` that has more contrast with that background's text color. */
export function getGradientShade(backgroundHex: string): string {
  const color = colord(backgroundHex);
  const hasLightText = getContrastTextColor(backgroundHex) === LIGHT_TEXT_COLOR;
  return (hasLightText ? color.darken(SHADE_AMOUNT) : color.lighten(SHADE_AMOUNT)).toHex();
}
