import { execFileSync } from 'node:child_process';

import { buildHandout } from '@varsity99/core';
import which from 'which';

import { buildHandoutHtml } from '../../../app/src/reports/handoutHtml';

/** Draws a 256 px logo with transparent corners, and returns its data URL. */
export function drawLogo(page) {
  return page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 256, height: 256 });
    const context = canvas.getContext('2d');
    const shield = new Path2D('M128 10 232 44v84c0 58-44 98-104 118C68 226 24 186 24 128V44z');
    Object.assign(context, { fillStyle: '#B91C1C', strokeStyle: '#FFFFFF', lineWidth: 12 });
    context.fill(shield);
    context.stroke(shield);
    context.fillStyle = '#FFFFFF';
    context.fill(new Path2D('M88 68h84v26h-54v20h44v24h-44v20h54v26H88z'));
    return canvas.toDataURL();
  });
}

/**
 * Prints the season report to `screenshots/report/<name>.pdf`, and its first two pages to PNG if
 * pdftoppm is installed. Returns the page count, and the text of each clipped element.
 */
export async function renderHandout(page, name, { scope, records, logoUrl }) {
  const outputStem = `screenshots/report/${name}`;
  await page.setContent(buildHandoutHtml(buildHandout(scope, records), logoUrl));
  const pdf = await page.pdf({ path: `${outputStem}.pdf`, format: 'Letter' });
  const pdftoppm = which.sync('pdftoppm', { nothrow: true });
  if (pdftoppm)
    execFileSync(pdftoppm, ['-png', '-r', '96', '-l', '2', `${outputStem}.pdf`, outputStem]);

  const clippedTexts = await page
    .locator('.content, .card, .note p, .metric')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.scrollHeight > element.clientHeight + 1 ||
            element.scrollWidth > element.clientWidth + 1,
        )
        .map((element) => element.innerText.slice(0, 120)),
    );
  return { pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g).length, clippedTexts };
}
