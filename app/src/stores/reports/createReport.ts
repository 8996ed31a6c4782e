import { buildHandout, findMember, formatFileStem, type ReportScope } from '@varsity99/core';

import type { FirebaseHandles } from '../../data/firebaseHandles';
import type { LoadOptions } from '../../data/pagedLoader';
import { loadHandoutRecords, loadSeasonAwards, loadSeasonStats } from '../../data/reports';
import { buildAwardLogCsv, buildStandingsCsv } from '../../reports/csvReports';
import { buildHandoutHtml } from '../../reports/handoutHtml';
import type { ShareableFile } from '../../services/sharedFiles';
import { getText } from '../../translations';

export const REPORT_TYPES = ['handout', 'standings', 'awardLog'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

interface ReportRequest {
  reportType: ReportType;
  scope: ReportScope;
  logoUrl: string | null;
}

async function buildContent(
  db: FirebaseHandles['db'],
  { reportType, scope, logoUrl }: ReportRequest,
  options: LoadOptions,
): Promise<string> {
  const { team, season, membershipId } = scope;
  const key = { teamId: team.id, seasonId: season.id, membershipId };
  switch (reportType) {
    case 'handout': {
      const records = await loadHandoutRecords(db, key, options);
      return buildHandoutHtml(buildHandout(scope, records), logoUrl);
    }
    case 'standings':
      return buildStandingsCsv(scope, await loadSeasonStats(db, key, options));
    case 'awardLog':
      return buildAwardLogCsv(scope, await loadSeasonAwards(db, key, options));
  }
}

/** Loads a report's records and builds its content. It rejects unless every record loaded. */
export async function createReport(
  db: FirebaseHandles['db'],
  request: ReportRequest,
  options: LoadOptions,
): Promise<ShareableFile> {
  const { team, season, membershipId } = request.scope;
  const player = membershipId === null ? null : findMember(team, membershipId);
  const title = getText(`reports.${request.reportType}.title`);
  return {
    stem: formatFileStem([player?.displayName ?? team.name, season.name, title]),
    format: request.reportType === 'handout' ? 'pdf' : 'csv',
    content: await buildContent(db, request, options),
  };
}
