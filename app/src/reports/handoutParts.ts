import {
  getContrastTextColor,
  getGradientShade,
  LIGHT_TEXT_COLOR,
  renderHtml,
  type BadgeCode,
  type Handout,
  type Html,
  type TeamColors,
} from '@varsity99/core';

import { colors, getTranslucentColor } from '../../theme';
import { EMBLEM_VIEW_BOX, listEmblemLayers } from '../components/badges/badgeArtwork';
import { CARD_STRIPES } from '../components/player/ovrCardArtwork';
import { getText } from '../translations';
import { formatInitials } from '../translations/formats';

/** Returns the first team color that is legible on white paper, or the text color. */
export function getAccentColor({ primaryColor, secondaryColor }: TeamColors): string {
  const darkColor = [primaryColor, secondaryColor].find(
    (color) => getContrastTextColor(color) === LIGHT_TEXT_COLOR,
  );
  return darkColor ?? colors.text;
}

export function renderPage({ team }: Handout, content: Html): Html {
  return renderHtml`
    <section class="page" style="--accent: ${getAccentColor(team)}">
      <div class="content">${content}</div>
      <footer>
        <span>${getText('handout.ovrExplanation')}</span><b>${getText('common.appName')}</b>
      </footer>
    </section>`;
}

/** The printed counterpart of the OVR card's frame. */
export function renderCard({ team, season }: Handout, cardColors: TeamColors, content: Html): Html {
  const { primaryColor, secondaryColor } = cardColors;
  const textColor = getContrastTextColor(primaryColor);
  const style = [
    `--card-fill: ${primaryColor}`,
    `--card-shade: ${getGradientShade(primaryColor)}`,
    `--card-text: ${textColor}`,
    `--card-tile: ${getTranslucentColor(textColor)}`,
  ].join(';');
  const { width, height, layers } = CARD_STRIPES;
  const stripes = layers.map(
    ({ path, opacity }) => renderHtml`<path d="${path}" fill-opacity="${opacity}"/>`,
  );
  return renderHtml`
    <header class="card" style="${style}">
      <svg class="stripes" width="${width}" height="${height}" fill="${secondaryColor}">
        ${stripes}
      </svg>
      <div class="team-line">
        <div class="logo"><span>${formatInitials(team.name)}</span></div>
        <div><strong>${team.name}</strong>${team.sport} · ${season.name}</div>
      </div>
      ${content}
    </header>`;
}

export function renderMetric(label: string, value: string): Html {
  return renderHtml`<div class="panel metric"><strong>${value}</strong><small>${label}</small></div>`;
}

export function renderBadge(badgeCode: BadgeCode, playerCount?: number): Html {
  const layers = listEmblemLayers(badgeCode).map(
    ({ path, fill }) => renderHtml`<path d="${path}" fill="${fill}"/>`,
  );
  return renderHtml`
    <div class="badge">
      <svg width="44" height="44" viewBox="${EMBLEM_VIEW_BOX}">${layers}</svg>
      <div>
        <strong>${getText(`badgeNames.${badgeCode}`)}</strong>
        <small>${getText(`handout.badgeDescriptions.${badgeCode}`)}</small>
      </div>
      ${playerCount !== undefined && renderHtml`<b>× ${playerCount}</b>`}
    </div>`;
}

export function renderBadgePanel(badges: readonly Html[]): Html | false {
  if (badges.length === 0) return false;
  return renderHtml`<div class="panel"><h2>${getText('handout.badges')}</h2>${badges}</div>`;
}
