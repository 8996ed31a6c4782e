import { groupPostReports } from './postReportGroups';

test('reports are grouped by season and post, newest first', () => {
  const reports = ['fall', 'spring', 'fall'].map((seasonId, createdAt) => ({
    seasonId,
    postId: 'badge',
    createdAt,
  }));
  expect(groupPostReports(reports).map((group) => group.reports)).toEqual([
    [reports[2], reports[0]],
    [reports[1]],
  ]);
});
