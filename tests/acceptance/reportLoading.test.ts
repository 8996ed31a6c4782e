import { disableNetwork } from 'firebase/firestore';

import { reconnectListeners } from '../../app/src/data/liveQuery';
import { loadHandoutRecords, loadSeasonAwards } from '../../app/src/data/reports';
import { writeAwards } from '../support/awardFixtures';
import { addUnclaimedPlayers, createTestTeam } from '../support/teamFixtures';
import { backend, launchApp } from './support/phone';

const PAGE_SIZE = 3;
const AWARD_COUNT = 5;

let team;
let reportKey;
let db;
let controller;

beforeAll(async () => {
  team = await createTestTeam(backend);
  reportKey = { teamId: team.teamId, seasonId: team.seasonId, membershipId: null };
  const [player] = await addUnclaimedPlayers(backend, team, 1);
  await writeAwards(backend, team, [player], { note: 'Public praise' });
  // These share one `createdAt`, so the page boundary falls between equal sort values.
  await writeAwards(backend, team, Array(AWARD_COUNT - 1).fill(player), { isPublic: false });
});

beforeEach(async () => {
  db = (await launchApp({ account: team.head })).firebase.db;
  controller = new AbortController();
});

function loadAwards(onProgress) {
  return loadSeasonAwards(db, reportKey, {
    signal: controller.signal,
    onProgress,
    pageSize: PAGE_SIZE,
  });
}

test('loads each award once across pages, and reports progress', async () => {
  const onProgress = jest.fn();
  const awards = await loadAwards(onProgress);

  expect(new Set(awards.map((award) => award.id)).size).toBe(AWARD_COUNT);
  expect(onProgress.mock.calls.flat()).toEqual(
    [0, PAGE_SIZE, AWARD_COUNT].map((loadedCount) => ({
      loadedCount,
      totalCount: AWARD_COUNT,
    })),
  );
});

test('rejects when aborted after the first page', async () => {
  const result = loadAwards(({ loadedCount }) => loadedCount > 0 && controller.abort());
  await expect(result).rejects.toThrow('aborted');
});

test('rejects, with no partial result, when the connection drops after the first page', async () => {
  const result = loadAwards(({ loadedCount }) => loadedCount > 0 && disableNetwork(db));
  await expect(result).rejects.toMatchObject({ code: 'unavailable' });
});

test('a reconnect during a page request does not end the load', async () => {
  const awards = await loadAwards(({ loadedCount }) => {
    if (loadedCount === PAGE_SIZE) queueMicrotask(() => reconnectListeners(db));
  });
  expect(awards).toHaveLength(AWARD_COUNT);
});

test('downloads no private award for the PDF', async () => {
  const options = { signal: controller.signal, onProgress: jest.fn() };
  const { awards } = await loadHandoutRecords(db, reportKey, options);
  expect(awards).toMatchObject([{ note: 'Public praise' }]);
});
