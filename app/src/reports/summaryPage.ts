import {
  BADGE_CODES,
  computeCategoryBalance,
  renderHtml,
  summarizeSeason,
  type CategoryShare,
  type Handout,
  type Html,
} from '@varsity99/core';

import {
  renderBadge,
  renderBadgePanel,
  renderCard,
  renderMetric,
  renderPage,
} from './handoutParts';
import { getText } from '../translations';
import {
  formatCount,
  formatLongDate,
  formatPercent,
  formatPointCount,
} from '../translations/formats';

function renderTitle({ season, now }: Handout): Html {
  return renderHtml`
    <div class="identity">
      <div>
        <h1>${getText('reports.handout.title')}</h1>
        <p>${formatLongDate(season.startDate)} – ${formatLongDate(season.endDate ?? now)}</p>
      </div>
    </div>`;
}

function renderCategoryShare({ category, points, share }: CategoryShare): Html {
  return renderHtml`
    <div class="share">
      <b>${getText(`categories.${category}`)}</b>
      <span>${formatPointCount(points)} · ${formatPercent(share)}</span>
    </div>
    <div class="bar">
      <div class="bar" style="width: ${formatPercent(share)}; background: var(--accent)"></div>
    </div>`;
}

function renderBadgeCounts({ players }: Handout): Html | false {
  const badges = BADGE_CODES.flatMap((badgeCode) => {
    const playerCount = players.filter(({ stats }) => stats.badgeCodes.includes(badgeCode)).length;
    return playerCount > 0 ? [renderBadge(badgeCode, playerCount)] : [];
  });
  return renderBadgePanel(badges);
}

function renderLeaders({ leaders }: Handout): Html | false {
  if (leaders.length === 0) return false;
  const tiles = leaders.map(
    ({ displayName, stats }) => renderHtml`
      <div class="panel leader">
        <strong>${stats.ovr} ${getText('common.ovr')}</strong>${displayName}
      </div>`,
  );
  return renderHtml`<div><h2>${getText('handout.leaders')}</h2><div class="row">${tiles}</div></div>`;
}

/** Returns a layout in which `playerCount` names fit the rest of the page. */
function getRosterStyle(playerCount: number): string {
  if (playerCount <= 60) return 'column-count: 4; font-size: 12px';
  if (playerCount <= 100) return 'column-count: 5; font-size: 9px';
  return 'column-count: 5; font-size: 8px; line-height: 9.5px';
}

export function renderSummaryPage(handout: Handout): Html {
  const { team, players } = handout;
  const summary = summarizeSeason(players);
  return renderPage(
    handout,
    renderHtml`
      ${renderCard(handout, team, renderTitle(handout))}
      <div class="row">
        ${renderMetric(getText('handout.players'), formatCount(players.length))}
        ${renderMetric(getText('handout.awards'), formatCount(summary.awardCount))}
        ${renderMetric(getText('handout.points'), formatCount(summary.points))}
      </div>
      <div class="row">
        <div class="panel">
          <h2>${getText('handout.balance')}</h2>
          ${computeCategoryBalance(players).map(renderCategoryShare)}
        </div>
        ${renderBadgeCounts(handout)}
      </div>
      ${renderLeaders(handout)}
      <div>
        <h2>${getText('handout.roster')}</h2>
        <div class="roster" style="${getRosterStyle(players.length)}">
          ${players.map((player) => renderHtml`<p>${player.displayName}</p>`)}
        </div>
      </div>`,
  );
}
