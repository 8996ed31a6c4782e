import {
  CATEGORIES,
  formatCsv,
  getSeasonPoints,
  hasCompetitionFeatures,
  listAwardLogRows,
  listStandingsRows,
  mapCategories,
  type Award,
  type AwardLogRow,
  type CsvColumn,
  type PlayerDetails,
  type PlayerSeasonStats,
  type ReportScope,
  type StandingsRow,
} from '@varsity99/core';
import { formatISO } from 'date-fns/formatISO';

import { getText } from '../translations';
import { getGiverName } from './reportTexts';

/** The prefix stops a spreadsheet from parsing 00 as the number 0. */
function formatJerseyCell({ jerseyNumber }: PlayerDetails): string | null {
  return jerseyNumber === null ? null : `#${jerseyNumber}`;
}

function listCategoryColumns(
  statName: 'categoryRatings' | 'categoryPoints',
): CsvColumn<StandingsRow>[] {
  return CATEGORIES.map((category) => ({
    header: getText(`csv.${statName}`, { category: getText(`categories.${category}`) }),
    getValue: (row) => row.stats[statName][category],
  }));
}

export function buildStandingsCsv(
  scope: ReportScope,
  seasonStats: readonly PlayerSeasonStats[],
): string {
  const columns: CsvColumn<StandingsRow>[] = [
    { header: getText('csv.player'), getValue: (row) => row.displayName },
    { header: getText('csv.jersey'), getValue: formatJerseyCell },
    { header: getText('csv.gradYear'), getValue: (row) => row.gradYear },
    { header: getText('common.ovr'), getValue: (row) => row.stats.ovr },
    ...listCategoryColumns('categoryRatings'),
    ...listCategoryColumns('categoryPoints'),
    { header: getText('csv.totalPoints'), getValue: (row) => getSeasonPoints(row.stats) },
    { header: getText('csv.awards'), getValue: (row) => row.stats.awardCount },
    {
      header: getText('csv.badges'),
      getValue: (row) =>
        row.stats.badgeCodes.map((code) => getText(`badgeNames.${code}`)).join(', '),
    },
  ];
  if (hasCompetitionFeatures(scope.team.tier)) {
    columns.unshift({ header: getText('csv.rank'), getValue: (row) => row.rank });
    columns.push(
      { header: getText('csv.currentStreak'), getValue: (row) => row.currentStreak },
      { header: getText('csv.bestStreak'), getValue: (row) => row.stats.bestStreak },
    );
  }
  return formatCsv(columns, listStandingsRows(scope, seasonStats));
}

/** Dates are ISO 8601 in the device's time zone. The last column includes the UTC offset. */
export function buildAwardLogCsv(scope: ReportScope, awards: readonly Award[]): string {
  const categoryNames = mapCategories((category) => getText(`categories.${category}`));
  const publicText = getText('csv.public');
  const privateText = getText('csv.private');
  const columns: CsvColumn<AwardLogRow>[] = [
    {
      header: getText('csv.date'),
      getValue: (row) => formatISO(row.createdAt, { representation: 'date' }),
    },
    { header: getText('csv.player'), getValue: (row) => row.player.displayName },
    { header: getText('csv.jersey'), getValue: (row) => formatJerseyCell(row.player) },
    { header: getText('csv.category'), getValue: (row) => categoryNames[row.category] },
    { header: getText('csv.points'), getValue: (row) => row.points },
    { header: getText('csv.note'), getValue: (row) => row.note },
    {
      header: getText('csv.visibility'),
      getValue: (row) => (row.isPublic ? publicText : privateText),
    },
    {
      header: getText('csv.giver'),
      getValue: (row) => getGiverName(scope.team, row.giverMembershipId),
    },
    { header: getText('csv.batchSize'), getValue: (row) => row.batchSize },
    { header: getText('csv.timestamp'), getValue: (row) => formatISO(row.createdAt) },
  ];
  return formatCsv(columns, listAwardLogRows(scope, awards));
}
