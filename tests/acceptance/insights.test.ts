import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { listRecipientIds, writeAwards } from '../support/awardFixtures';
import { closeSeason } from '../support/seasonFixtures';
import {
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  getMiddayTimeZone,
  listSortedIds,
} from '../support/teamFixtures';
import { tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend } from './support/phone';
import { resetPhoneClock, setPhoneClock } from './support/phoneClock';
import { waitForSharedFile } from './support/shareSheet';
import { writeStats } from '../support/statsFixtures';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('a coach', () => {
  let team;
  let players;
  let now;

  /** Players 001 and 002 have points this week and a streak that is due. 004 and 005 have no awards. */
  async function createTeamWithStats(tier = 'full') {
    team = await createTestTeam(backend, { tier, timeZone: getMiddayTimeZone() });
    players = await addUnclaimedPlayers(backend, team, 5);
    now = Date.now();
    const recentStats = {
      categoryPoints: { performance: 6, classroom: 2, program: 2, citizen: 0 },
      weekPoints: 10,
      weekExpiresAt: now + millisecondsInDay,
      lastIndividualAwardAt: subDays(now, 1).getTime(),
      currentStreak: 7,
      streakDueAt: now - millisecondsInDay / 2,
      streakExpiresAt: now + millisecondsInDay / 2,
    };
    const oldStats = { lastIndividualAwardAt: subDays(now, 12).getTime() };
    for (const [index, stats] of [recentStats, recentStats, oldStats].entries()) {
      await writeStats(backend, team, players[index], stats);
    }
  }

  async function expectSubmittedRecipients(expectedPlayers) {
    await tapControl(/^Award \d+ points/);
    await waitFor(async () =>
      expect(await listRecipientIds(backend, team)).toEqual(listSortedIds(expectedPlayers)),
    );
  }

  test('sees the week’s recognition and category balance', async () => {
    await createTeamWithStats();
    await launchIntoTab(team.head, 'Insights');

    expect(await screen.findByText('2 of 5 recognized this week')).toBeVisible();
    expect(screen.getByLabelText('Performance: 12 points, 60%')).toBeVisible();
    expect(screen.getByText(/^Citizen gets the least credit/)).toBeVisible();
  });

  test('awards every player whose streak expires today', async () => {
    await createTeamWithStats();
    await launchIntoTab(team.head, 'Insights');
    await tapControl('Award all 2');

    await expectSubmittedRecipients(players.slice(0, 2));
  });

  test('awards an overlooked player, and adds one of the form’s three suggestions', async () => {
    await createTeamWithStats();
    // The label counts calendar days, so midnight must not pass during the test.
    setPhoneClock(new Date(now).toISOString());
    await launchIntoTab(team.head, 'Insights');
    await tapControl('Award Player 004');

    expect(await screen.findAllByRole('button', { name: /^Add Player/ })).toHaveLength(3);
    expect(screen.getByRole('button', { name: /^Add Player 004/ })).toBeDisabled();
    await tapControl('Add Player 003. Last individual award: 12 days ago');
    resetPhoneClock();
    await expectSubmittedRecipients(players.slice(2, 4));
    expect(await screen.findByText('4 of 5 recognized this week')).toBeVisible();
  });

  test('sees no streaks on the Awards tier', async () => {
    await createTeamWithStats('awards');
    await launchIntoTab(team.head, 'Insights');

    await screen.findByText('Due for recognition');
    expect(screen.queryByText(/streak/i)).toBeNull();
  });

  test('sees a closed season’s totals, with no Award button', async () => {
    await createTeamWithStats();
    await closeSeason(backend, team, Date.now());
    await launchIntoTab(team.head, 'Insights');

    await screen.findByText(/of 5 recognized this season/);
    expect(screen.queryByRole('button', { name: /^Award / })).toBeNull();
  });
});

describe('a player', () => {
  let services;

  beforeEach(async () => {
    const team = await createTestTeam(backend, { timeZone: getMiddayTimeZone() });
    const player = await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
    for (const category of ['performance', 'classroom', 'program']) {
      await writeAwards(backend, team, [player], { category });
    }
    services = await launchIntoTab(player, 'Me');
    await screen.findByText('+7 OVR this week');
  });

  test('sees the next step and the presets that earn it', async () => {
    expect(screen.getByText('3 Citizen points gets you to 8')).toBeVisible();
    expect(await screen.findByLabelText('Led by example: 4 points')).toBeVisible();
    expect(screen.queryByText('Morning lift')).toBeNull();
  });

  test('shares their card as a PNG, also offline', async () => {
    captureRef.mockResolvedValue(btoa('image bytes'));
    services.connectivity.setOffline(true);
    await tapControl('Share my card');

    const { file, options } = await waitForSharedFile();
    const [cardRef, captureOptions] = captureRef.mock.calls[0];
    expect(cardRef.current.props.testID).toBe('share-image');
    expect(captureOptions).toEqual({ format: 'png', result: 'base64' });
    expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png' });
    expect(file.name).toBe('Jordan-Lee-OVR-card.png');
    expect(await file.text()).toBe('image bytes');
  });

  test('is told when the card cannot be captured', async () => {
    captureRef.mockRejectedValue(new Error('Capture failed'));
    await tapControl('Share my card');

    expect(await screen.findByText('Couldn’t share your card. Try again.')).toBeOnTheScreen();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
