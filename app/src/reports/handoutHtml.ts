import { renderHtml, type Handout } from '@varsity99/core';

import { buildHandoutStyles } from './handoutStyles';
import { renderPlayerPage } from './playerPage';
import { renderSummaryPage } from './summaryPage';

/** HTML escaping does not apply inside a style sheet, so any other logo URL is ignored. */
const LOGO_URL_PATTERN = /^data:image\/(png|jpeg);base64,[A-Za-z0-9+/=]+$/;

/** Builds the document to print. A report on one player omits the summary, which names others. */
export function buildHandoutHtml(handout: Handout, logoUrl: string | null): string {
  const { team, season, membershipId, players } = handout;
  const validLogoUrl = logoUrl !== null && LOGO_URL_PATTERN.test(logoUrl) ? logoUrl : null;
  return renderHtml`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
        <title>${team.name} · ${season.name}</title>
        <style>${{ markup: buildHandoutStyles(validLogoUrl) }}</style>
      </head>
      <body>
        ${membershipId === null && renderSummaryPage(handout)}
        ${players.map((player) => renderPlayerPage(handout, player))}
      </body>
    </html>`.markup;
}
