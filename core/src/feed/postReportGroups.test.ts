import { groupPostReports } from './postReportGroups';

test('reports are grouped by season and post, newest first', () => {
  const reports = ['fall', 'spring', 'fall'].map((seasonId, createdAt) => ({
    seasonId,
    postId: 'badge',
    reporterMembershipId: `reporter${createdAt}`,
    createdAt,
  }));
  expect(groupPostReports(reports).map((group) => group.reports)).toEqual([
    [reports[2], reports[0]],
    [reports[1]],
  ]);
});

test('a member who reports one post twice is listed once, with the later report', () => {
  const reports = [1, 2].map((createdAt) => ({
    seasonId: 'fall',
    postId: 'badge',
    reporterMembershipId: 'reporter',
    createdAt,
  }));
  expect(groupPostReports(reports)[0].reports).toEqual([reports[1]]);
});
