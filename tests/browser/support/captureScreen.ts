import { expect } from '@playwright/test';
import { colord } from 'colord';

import { backend, getDemoTeam } from './demoBackend';
import { tapControls } from './gestures';

const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
];

/** The dark pair is last, because it is the demo team's own. */
const TEAM_COLORS = {
  light: { primaryColor: '#FFC72C', secondaryColor: '#7A0019' },
  dark: { primaryColor: '#0B3D91', secondaryColor: '#F2A900' },
};

const LAYOUT_DELAY_MS = 250;

async function captureViewports(page, fileName) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${fileName}-${viewport.width}.png` });
  }
}

/**
 * Waits for `expectedText`, then saves the screen at each width, in a light and a dark team color.
 * Pass `teamId: null` to keep the screen's own colors.
 */
export async function captureScreen(page, name, expectedText, { teamId } = getDemoTeam()) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  if (teamId === null) return captureViewports(page, name);

  for (const [colorName, colors] of Object.entries(TEAM_COLORS)) {
    await backend.db.doc(`teams/${teamId}`).update(colors);
    const { r, g, b } = colord(colors.primaryColor).toRgb();
    await expect(page.getByTestId('header').first()).toHaveCSS(
      'background-image',
      new RegExp(`${r}, ${g}, ${b}`),
    );
    await captureViewports(page, `${name}-${colorName}`);
  }
}

/** Each step is `[controlNames, screenshotName, expectedText]`. */
export async function captureSteps(page, steps, team) {
  for (const [controlNames, screenshotName, expectedText] of steps) {
    await tapControls(page, ...controlNames);
    await captureScreen(page, screenshotName, expectedText, team);
  }
}
