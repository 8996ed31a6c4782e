import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { saveAwardBatch, revokeOwnAwards } from '../../app/src/data/awards';
import { RequestError } from '../../app/src/data/errors';
import { addUnclaimedPlayers, createTestTeam, listSortedIds } from '../support/teamFixtures';
import { fillField, openTab, tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { resumeFromBackground } from './support/operatingSystem';
import { backend } from './support/phone';
import { resetPhoneClock, setPhoneClock } from './support/phoneClock';
import { listAwards, listRecipientIds } from '../support/awardFixtures';
import { readSettingsList, writeSettingsList } from '../support/settingsFixtures';
import { writeStats } from '../support/statsFixtures';

// The real functions run, unless a test delays or fails one call.
jest.mock('../../app/src/data/awards', () => ({
  ...jest.requireActual('../../app/src/data/awards'),
  saveAwardBatch: jest.fn(),
  revokeOwnAwards: jest.fn(),
}));
const actualAwards = jest.requireActual('../../app/src/data/awards');

const ARMED_HINT = /^Tap a player to award/;

let team;
let players;

beforeEach(async () => {
  saveAwardBatch.mockReset().mockImplementation(actualAwards.saveAwardBatch);
  revokeOwnAwards.mockReset().mockImplementation(actualAwards.revokeOwnAwards);
  team = await createTestTeam(backend);
  players = await addUnclaimedPlayers(backend, team, 3);
});

async function armPreset() {
  const services = await launchIntoTab(team.head, 'Roster');
  await tapControl('+2 Morning lift', 'radio');
  await screen.findByText(ARMED_HINT);
  return services;
}

function tapPlayer({ displayName }) {
  return tapControl(`Award +2 Morning lift to ${displayName}`);
}

function dropNextReply() {
  saveAwardBatch.mockImplementationOnce(async (...args) => {
    await actualAwards.saveAwardBatch(...args);
    throw new RequestError('timeout');
  });
}

function waitForAwardedRows(rowCount) {
  return waitFor(() => expect(screen.getAllByText(/^Awarded \+2/)).toHaveLength(rowCount));
}

test('an armed preset takes one tap per player', async () => {
  await armPreset();
  for (const player of players) await tapPlayer(player);

  await waitForAwardedRows(3);
  expect(await listRecipientIds(backend, team)).toEqual(listSortedIds(players));
  expect(await listAwards(backend, team)).toMatchObject(
    Array(3).fill({
      category: 'performance',
      points: 2,
      note: 'Morning lift',
      isPublic: true,
      batchSize: 1,
    }),
  );
});

test('a private preset gives a private award', async () => {
  await launchIntoTab(team.head, 'Roster');
  await tapControl('+2 Study hall', 'radio');
  await tapControl('Award +2 Study hall to Player 001');

  await waitForAwardedRows(1);
  expect(await listAwards(backend, team)).toMatchObject([
    { category: 'classroom', isPublic: false },
  ]);
});

test('taps made while another is in flight are neither blocked nor lost', async () => {
  let resumeRequest;
  const isResumed = new Promise((resolve) => (resumeRequest = resolve));
  saveAwardBatch.mockImplementationOnce((...args) =>
    isResumed.then(() => actualAwards.saveAwardBatch(...args)),
  );
  await armPreset();
  await tapPlayer(players[0]);
  for (const row of screen.getAllByRole('button', { name: /^Award \+2/ })) fireEvent.press(row);

  await waitForAwardedRows(2);
  expect(screen.getByLabelText('Saving award to Player 001')).toBeOnTheScreen();
  resumeRequest();
  await screen.findByText('Awarded +2 × 2');
  expect(await listRecipientIds(backend, team)).toEqual(listSortedIds([players[0], ...players]));
});

test('case 13: Retry on a row whose reply was lost leaves one award', async () => {
  dropNextReply();
  await armPreset();
  await tapPlayer(players[0]);
  await screen.findByText('+2 not confirmed');
  await tapControl('Retry award to Player 001');

  await waitForAwardedRows(1);
  expect(await listAwards(backend, team)).toHaveLength(1);
});

test('a failed award can be retried after its row is filtered out and the preset changes', async () => {
  saveAwardBatch.mockRejectedValueOnce(new RequestError('unreachable'));
  await armPreset();
  await tapPlayer(players[0]);
  await fillField('Search players', '003');
  await tapControl('Stop quick award');
  await tapControl('+4 Led by example', 'radio');

  expect(await screen.findByText('1 award not confirmed')).toBeVisible();
  await tapControl('Review awards');
  await tapControl('Retry all');
  await waitFor(async () =>
    expect(await listAwards(backend, team)).toMatchObject([
      { playerMembershipId: players[0].membershipId, note: 'Morning lift' },
    ]),
  );
});

test('a second tap on a row whose reply was lost does not award twice', async () => {
  dropNextReply();
  await armPreset();
  await tapPlayer(players[0]);
  await screen.findByText('1 award not confirmed');
  await tapPlayer(players[0]);

  await waitForAwardedRows(1);
  expect(await listAwards(backend, team)).toHaveLength(1);
});

test('a tap on the day after a lost reply gives a new award', async () => {
  dropNextReply();
  await armPreset();
  await tapPlayer(players[0]);
  await screen.findByText('1 award not confirmed');
  setPhoneClock(addDays(Date.now(), 1).toISOString());
  resumeFromBackground();
  await screen.findByRole('button', { name: 'Award Player 002' });
  await tapControl('+2 Morning lift', 'radio');
  await tapPlayer(players[0]);

  await waitForAwardedRows(1);
  resetPhoneClock();
  expect(await listAwards(backend, team)).toHaveLength(2);
});

test('a tap that fails while another tab is open shows a toast', async () => {
  let rejectRequest;
  saveAwardBatch.mockReturnValueOnce(new Promise((_, reject) => (rejectRequest = reject)));
  await armPreset();
  await tapPlayer(players[0]);
  await openTab('Feed');
  rejectRequest(new RequestError('timeout'));

  expect(await screen.findByText(/^An award wasn’t confirmed/)).toBeOnTheScreen();
});

test('Undo revokes only the row’s last award', async () => {
  await armPreset();
  await tapPlayer(players[0]);
  await tapPlayer(players[0]);
  await screen.findByText('Awarded +2 × 2');
  await tapControl('Undo award to Player 001');

  await screen.findByText('Awarded +2');
  const awards = await listAwards(backend, team);
  expect(awards.map(({ revokedAt }) => revokedAt !== null).sort()).toEqual([false, true]);
});

test('a failed Undo keeps the row awarded and offers Retry', async () => {
  revokeOwnAwards.mockRejectedValueOnce(new RequestError('unreachable'));
  await armPreset();
  await tapPlayer(players[0]);
  await tapControl('Undo award to Player 001');
  await screen.findByText(/^Couldn’t reach the server/);
  await waitForAwardedRows(1);
  await tapControl('Retry');

  await waitFor(async () =>
    expect(await listAwards(backend, team)).toMatchObject([{ revokedAt: expect.any(Number) }]),
  );
});

test('offline, rows are disabled with the note "Connect to award points"', async () => {
  const { connectivity } = await armPreset();
  connectivity.setOffline(true);

  expect(await screen.findByText('Connect to award points')).toBeVisible();
  expect(screen.getByRole('button', { name: /to Player 001$/ })).toBeDisabled();
});

test('a tap in flight counts toward the 5,000-award limit', async () => {
  await writeStats(backend, team, players[0], { awardCount: 4999 });
  saveAwardBatch.mockReturnValueOnce(new Promise(() => {}));
  await armPreset();
  await tapPlayer(players[0]);
  await tapPlayer(players[0]);
  await tapControl('Review awards');

  expect(await screen.findByText(/^Player 001 has reached this season’s limit/)).toBeOnTheScreen();
  expect(saveAwardBatch).toHaveBeenCalledTimes(1);
});

describe('the preset is disarmed', () => {
  async function expectDisarmed() {
    await screen.findByRole('button', { name: 'Award Player 001' });
    expect(screen.queryByText(ARMED_HINT)).toBeNull();
  }

  test('by leaving Roster', async () => {
    await armPreset();
    await openTab('Feed');
    await openTab('Roster');
    await expectDisarmed();
  });

  test('when the app goes to the background', async () => {
    await armPreset();
    resumeFromBackground();
    await expectDisarmed();
  });

  test('by the five-minute idle timeout', async () => {
    await armPreset();
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    fireEvent.press(screen.getByRole('button', { name: /to Player 002$/ }));
    const [onTimeout] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === 300_000);
    setTimeoutSpy.mockRestore();
    await waitForAwardedRows(1);
    onTimeout();
    await expectDisarmed();
  });

  test('when it is edited on another phone', async () => {
    await armPreset();
    const presets = await readSettingsList(backend, team, 'presets');
    await writeSettingsList(
      backend,
      team,
      'presets',
      presets.map((preset) => ({ ...preset, isPublic: !preset.isPublic })),
    );
    await expectDisarmed();
  });

  test('by leaving selection mode', async () => {
    await armPreset();
    await tapControl('Select');
    await tapControl('Cancel');
    await expectDisarmed();
  });
});
