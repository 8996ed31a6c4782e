import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writePosts } from '../support/postFixtures';
import { createScoredAward } from '../support/scoringFixtures';
import { closeSeason } from '../support/seasonFixtures';
import { addLedgerAwards } from '../support/statsFixtures';
import { addMember, createTestTeam } from '../support/teamFixtures';
import { tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend } from './support/phone';

let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
  await writePosts(backend, team, player, [
    { note: 'Public note' },
    { note: 'Private note', isPublic: false },
  ]);
});

async function openProfile(account) {
  await launchIntoTab(account, 'Roster');
  await tapControl(/^Jordan Lee, OVR/);
  await screen.findByText('Public note');
}

function listProfileActions() {
  return ['Award', 'Edit', 'Export'].filter((name) => screen.queryByRole('button', { name }));
}

test('a teammate sees no private award on the profile or in the feed', async () => {
  await openProfile(await addMember(backend, team, 'player'));

  const options = { includeHiddenElements: true };
  await waitFor(() => expect(screen.getAllByText('Public note', options)).toHaveLength(2));
  expect(screen.queryByText('Private note', options)).toBeNull();
});

test('a player sees their own private award', async () => {
  await openProfile(player);
  expect(await screen.findByText('Private note')).toBeVisible();
});

test('staff see a private award', async () => {
  await openProfile(await addMember(backend, team, 'teacher'));
  expect(await screen.findByText('Private note')).toBeVisible();
});

test.each([
  ['assistant', ['Award', 'Edit', 'Export']],
  ['teacher', ['Award']],
  ['player', []],
])('role %s has the actions %j', async (role, expectedActions) => {
  await openProfile(await addMember(backend, team, role));
  expect(listProfileActions()).toEqual(expectedActions);
});

test('a closed season leaves only Report', async () => {
  await closeSeason(backend, team, Date.now());
  await openProfile(team.head);
  expect(listProfileActions()).toEqual(['Export']);
});

describe('after a two-day streak that has ended', () => {
  beforeEach(async () => {
    const awards = ['2025-10-06', '2025-10-07'].map((date) => createScoredAward(date, 10));
    await addLedgerAwards(backend, team, player, awards);
    await openProfile(team.head);
  });

  test('the current and best streaks differ', () => {
    expect(screen.getByLabelText('Current streak: 0 days')).toBeVisible();
    expect(screen.getByLabelText('Best streak: 2 days')).toBeVisible();
  });

  test('the trend graph shows the date and OVR of the selected day', async () => {
    const graph = await screen.findByLabelText('OVR trend');
    expect(screen.getByText(/^4 on /)).toBeVisible();

    fireEvent(graph, 'layout', { nativeEvent: { layout: { width: 300 } } });
    fireEvent(graph, 'responderGrant', { nativeEvent: { locationX: 0 } });
    expect(screen.getByText('0 on Oct 5')).toBeVisible();
    fireEvent(graph, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(screen.getByText('2 on Oct 6')).toBeVisible();
  });
});
