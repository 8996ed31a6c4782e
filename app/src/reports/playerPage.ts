import {
  CATEGORIES,
  getSeasonPoints,
  hasCompetitionFeatures,
  renderHtml,
  type Category,
  type Handout,
  type HandoutPlayer,
  type Html,
  type PublicNote,
} from '@varsity99/core';

import {
  renderBadge,
  renderBadgePanel,
  renderCard,
  renderMetric,
  renderPage,
} from './handoutParts';
import { getGiverName } from './reportTexts';
import { renderTrendChart } from './trendChart';
import { categoryTints } from '../../theme';
import { getOvrCardColors } from '../components/player/ovrCardArtwork';
import { getText } from '../translations';
import {
  formatCount,
  formatInitials,
  formatPlayerDetails,
  formatShortDate,
} from '../translations/formats';

/** A longer note is set in smaller type. */
const MAX_SHORT_NOTE_LENGTH = 110;

function renderName(player: HandoutPlayer): Html {
  return renderHtml`<div><h1>${player.displayName}</h1><p>${formatPlayerDetails(player)}</p></div>`;
}

function renderOvrCard(handout: Handout, player: HandoutPlayer): Html {
  const { ovr, categoryRatings, badgeCodes } = player.stats;
  const ratings = CATEGORIES.map(
    (category) => renderHtml`
      <div class="rating">
        <strong>${categoryRatings[category]}</strong>${getText(`categories.${category}`)}
      </div>`,
  );
  return renderCard(
    handout,
    getOvrCardColors(handout.team, badgeCodes),
    renderHtml`
      <div class="identity">
        <div class="ovr"><b>${ovr}</b> ${getText('common.ovr')}</div>
        ${renderName(player)}
      </div>
      <div class="row">${ratings}</div>`,
  );
}

function renderMetrics({ team }: Handout, { stats, topCategory }: HandoutPlayer): Html {
  const showsStreak = hasCompetitionFeatures(team.tier) && stats.bestStreak > 1;
  const streakText = getText('handout.dayCount', { count: stats.bestStreak });
  return renderHtml`
    <div class="row">
      ${renderMetric(getText('handout.awards'), formatCount(stats.awardCount))}
      ${renderMetric(getText('handout.points'), formatCount(getSeasonPoints(stats)))}
      ${showsStreak && renderMetric(getText('handout.bestStreak'), streakText)}
      ${renderMetric(getText('handout.topCategory'), getText(`categories.${topCategory}`))}
    </div>`;
}

function renderCategoryName(category: Category, prefix = ''): Html {
  const name = getText(`categories.${category}`);
  return renderHtml`<b style="color: ${categoryTints[category].text}">${prefix}${name}</b>`;
}

function renderNote({ team }: Handout, note: PublicNote): Html {
  return renderHtml`
    <div class="note">
      <p class="${note.text.length > MAX_SHORT_NOTE_LENGTH && 'long'}">“${note.text}”</p>
      <small>
        ${renderCategoryName(note.category, `+${note.points} `)} ·
        ${getGiverName(team, note.giverMembershipId)} · ${formatShortDate(note.createdAt)}
      </small>
    </div>`;
}

function renderCategoryDescription(category: Category): Html {
  return renderHtml`
    <div class="note">
      ${renderCategoryName(category)}${getText(`categoryDescriptions.${category}`)}
    </div>`;
}

/** Falls back to the category descriptions for a player who has no public note. */
function renderNotes(handout: Handout, { notes }: HandoutPlayer): Html {
  const hasNotes = notes.length > 0;
  const cells = hasNotes
    ? notes.map((note) => renderNote(handout, note))
    : CATEGORIES.map(renderCategoryDescription);
  return renderHtml`
    <div>
      <h2>${getText(hasNotes ? 'handout.notes' : 'handout.values')}</h2>
      <div class="grid">${cells}</div>
    </div>`;
}

function renderResults(handout: Handout, player: HandoutPlayer): Html {
  const badges = player.stats.badgeCodes.map((badgeCode) => renderBadge(badgeCode));
  return renderHtml`
    ${renderOvrCard(handout, player)}
    ${renderMetrics(handout, player)}
    <div class="row">
      ${renderTrendChart(handout, player)}
      ${renderBadgePanel(badges)}
    </div>`;
}

/** Replaces the results of a player with no awards, which would all be zero. */
function renderThanks(handout: Handout, player: HandoutPlayer): Html {
  const { team } = handout;
  const { jerseyNumber, displayName } = player;
  const monogram = jerseyNumber === null ? formatInitials(displayName) : `#${jerseyNumber}`;
  const cardContent = renderHtml`
    <div class="monogram">${monogram}</div>
    <div class="identity">${renderName(player)}</div>`;
  return renderHtml`
    ${renderCard(handout, team, cardContent)}
    <div class="panel thanks">
      <strong>${getText('handout.thanks', { team: team.name })}</strong>
      ${getText('handout.thanksBody')}
    </div>`;
}

export function renderPlayerPage(handout: Handout, player: HandoutPlayer): Html {
  const renderBody = player.stats.awardCount > 0 ? renderResults : renderThanks;
  return renderPage(
    handout,
    renderHtml`${renderBody(handout, player)}${renderNotes(handout, player)}`,
  );
}
