import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { addMember, createTestTeam } from '../support/teamFixtures';
import { backend } from './support/demoBackend';
import { fillField, findControl, signInAs, tapControl } from './support/gestures';

const RED = [200, 16, 46, 255];
const GREEN = [0, 132, 61, 255];
const TRANSPARENT = [0, 0, 0, 0];

/** A red disc on a transparent square, between green margins that a centered crop removes. */
function createLogoFile() {
  const [width, height] = [880, 600];
  const image = new PNG({ width, height });
  for (let index = 0; index < width * height; index += 1) {
    const offsetX = (index % width) + 0.5 - width / 2;
    const offsetY = Math.floor(index / width) - height / 2;
    const squareColor = Math.hypot(offsetX, offsetY) < height / 4 ? RED : TRANSPARENT;
    image.data.set(Math.abs(offsetX) > height / 2 ? GREEN : squareColor, 4 * index);
  }
  return {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(image, { deflateLevel: 0 }),
  };
}

/** Reads the RGBA pixel at `fraction` of the image's diagonal. */
function readPixel({ data, width, height }, fraction) {
  const offset = 4 * (Math.floor(height * fraction) * width + Math.floor(width * fraction));
  return [...data.subarray(offset, offset + 4)];
}

async function uploadLogo(page, team, logoFile) {
  await signInAs(page, team.head);
  for (const name of ['Settings', 'Team Settings', 'Name, logo and colors'])
    await tapControl(page, name);
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose logo');
  await (await fileChooser).setFiles(logoFile);
  await findControl(page, 'Remove logo').waitFor();
  await fillField(page, 'Primary color', '#0B3D91');
  // The toast shows for 4 s, so the wait starts before the tap.
  await Promise.all([
    page.getByText('Saved for the whole team').waitFor(),
    tapControl(page, 'Save'),
  ]);
}

test('a 2 MB PNG is cropped square, scaled to 256 px and saved', async ({ page }) => {
  const team = await createTestTeam(backend);
  const logoFile = createLogoFile();
  expect(logoFile.buffer.length).toBeGreaterThan(2 * 1024 * 1024);
  await uploadLogo(page, team, logoFile);

  const logoUrl = (await backend.db.doc(`teams/${team.teamId}/settings/logo`).get()).get('logoUrl');
  const storedLogo = PNG.sync.read(Buffer.from(logoUrl.split(',')[1], 'base64'));
  expect([storedLogo.width, storedLogo.height]).toEqual([256, 256]);
  expect(readPixel(storedLogo, 0.5)).toEqual(RED);
  expect(readPixel(storedLogo, 0)).toEqual(TRANSPARENT);
});

test('case 17: a transparent logo on #0B3D91 has blue corners in a member’s open app', async ({
  page,
  browser,
}) => {
  const team = await createTestTeam(backend);
  await signInAs(page, await addMember(backend, team, 'player'));
  const coachPage = await browser.newPage();
  await uploadLogo(coachPage, team, createLogoFile());
  await coachPage.close();

  const logo = page.getByTestId('header').getByLabel('Eagles Football logo');
  await expect(async () => {
    const renderedLogo = PNG.sync.read(await logo.screenshot());
    expect(readPixel(renderedLogo, 0.5)).toEqual(RED);
    for (const [red, green, blue] of [
      readPixel(renderedLogo, 0.15),
      readPixel(renderedLogo, 0.85),
    ]) {
      expect(blue).toBeGreaterThan(1.5 * (red + green));
    }
  }).toPass({ timeout: 60_000 });
});
