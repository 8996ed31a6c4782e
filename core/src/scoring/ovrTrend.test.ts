import { computeOvrAxisMax, listDailyOvrs } from './ovrTrend';

test('starts at 0 and carries each value forward to endDate', () => {
  const snapshots = [
    { date: '2026-11-02', ovr: 7 },
    { date: '2026-10-31', ovr: 2 },
  ];
  expect(listDailyOvrs(snapshots, '2026-11-03')).toEqual([
    { date: '2026-10-30', ovr: 0 },
    { date: '2026-10-31', ovr: 2 },
    { date: '2026-11-01', ovr: 2 },
    { date: '2026-11-02', ovr: 7 },
    { date: '2026-11-03', ovr: 7 },
  ]);
});

test('keeps a snapshot after endDate, for a phone whose date is behind the team’s', () => {
  const snapshot = { date: '2026-10-09', ovr: 2 };
  expect(listDailyOvrs([snapshot], '2026-10-08').at(-1)).toEqual(snapshot);
});

test('is empty without snapshots', () => {
  expect(listDailyOvrs([], '2026-10-08')).toEqual([]);
});

test.each([
  [0, 10],
  [40, 40],
  [41, 50],
])('the axis for OVR %i ends at %i', (ovr, expectedMax) => {
  expect(computeOvrAxisMax([{ date: '2026-11-02', ovr }])).toBe(expectedMax);
});
