import { screen, waitFor } from '@testing-library/react-native';

import { OvrValue } from '../../app/src/components/player/OvrValue';
import { writeAwards } from '../support/awardFixtures';
import { closeSeason } from '../support/seasonFixtures';
import { writeStats } from '../support/statsFixtures';
import { addMember, addUnclaimedPlayers, createTestTeam } from '../support/teamFixtures';
import { fillField, tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend } from './support/phone';

// Each render of a RosterItem calls OvrValue once.
jest.mock('../../app/src/components/player/OvrValue', () => ({
  OvrValue: jest.fn(jest.requireActual('../../app/src/components/player/OvrValue').OvrValue),
}));

let team;
let players;

beforeEach(async () => {
  team = await createTestTeam(backend);
  players = await addUnclaimedPlayers(backend, team, 2);
});

/** Recycled rows are not in tree order, so they are ordered by their cell's index. */
function listRowNames() {
  function getCellIndex(element) {
    return element.props.index ?? getCellIndex(element.parent);
  }
  return screen
    .getAllByText(/^Player \d+$/)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map((text) => text.props.children);
}

function listPresetLabels() {
  return screen
    .queryAllByRole('radio', { name: /^\+\d/ })
    .map((chip) => chip.props.accessibilityLabel);
}

function expectNoAwardControls() {
  expect(screen.queryAllByRole('button', { name: /^(Award|Select|Add players)/ })).toEqual([]);
  expect(listPresetLabels()).toEqual([]);
}

test.each([
  ['muller', 'Lukas Müller'],
  ["o'neil", 'Sean O’Neil'],
])('case 19: a search for %s finds %s', async (searchText, displayName) => {
  await addMember(backend, team, 'player', { displayName });
  await launchIntoTab(team.head, 'Roster');
  await screen.findByText('3 players');
  await fillField('Search players', searchText);

  await screen.findByText('1 player');
  expect(screen.getByText(displayName)).toBeOnTheScreen();
});

test('case 20: jerseys 0, 00 and blank are distinct on Roster', async () => {
  await addMember(backend, team, 'player', { jerseyNumber: '0' });
  await addMember(backend, team, 'player', { jerseyNumber: '00' });
  await launchIntoTab(team.head, 'Roster');

  await screen.findByText('Player 001');
  await waitFor(() =>
    expect(
      screen
        .getAllByText(/^#/)
        .map((text) => text.props.children)
        .sort(),
    ).toEqual(['#0', '#00']),
  );
});

test('the Awards tier shows no streak', async () => {
  await launchIntoTab(team.head, 'Roster');
  await screen.findAllByTestId('streak');
  await backend.db.doc(`teams/${team.teamId}`).update({ tier: 'awards' });

  await screen.findByRole('button', { name: 'Player 001, OVR 0' });
  expect(screen.queryByTestId('streak')).toBeNull();
});

test('an award to one player renders one row', async () => {
  await launchIntoTab(team.head, 'Roster');
  await screen.findByText('Player 002');
  await screen.findByText('+2 Morning lift');
  OvrValue.mockClear();
  await writeAwards(backend, team, [players[0]]);

  await screen.findByRole('button', { name: /^Player 001, OVR 2/ });
  expect(OvrValue).toHaveBeenCalledTimes(1);
});

test('a quick award renders no other row', async () => {
  await writeStats(backend, team, players[1], { ovr: 50 });
  await launchIntoTab(team.head, 'Roster');
  await tapControl('+5 Community service', 'radio');
  await screen.findByRole('button', { name: /to Player 002$/ });
  OvrValue.mockClear();
  await tapControl(/to Player 001$/);

  await screen.findByText('Awarded +5');
  await waitFor(() => expect(OvrValue.mock.lastCall[0]).toEqual({ ovr: 1 }));
  expect(OvrValue.mock.calls.map(([{ ovr }]) => ovr)).not.toContain(50);
});

test('the order by OVR is frozen while a preset is armed', async () => {
  await writeStats(backend, team, players[1], { ovr: 50 });
  await launchIntoTab(team.head, 'Roster');
  await tapControl(/Sort by OVR$/);
  await tapControl('+2 Morning lift', 'radio');
  await writeStats(backend, team, players[0], { ovr: 60 });

  await screen.findByText('60');
  expect(listRowNames()).toEqual(['Player 002', 'Player 001']);
  await tapControl('Stop quick award');
  await waitFor(() => expect(listRowNames()).toEqual(['Player 001', 'Player 002']));
});

test('a teacher sees Classroom presets only', async () => {
  await launchIntoTab(await addMember(backend, team, 'teacher'), 'Roster');

  await screen.findByText('+2 Study hall');
  expect(listPresetLabels()).toEqual([
    '+2 Prepared for class',
    '+2 Study hall',
    '+5 Strong test or project',
  ]);
});

test('a player has no award or sort control', async () => {
  await launchIntoTab(await addMember(backend, team, 'player'), 'Roster');
  // Ways to earn shows that the presets have loaded.
  await tapControl('Ways to earn');
  await screen.findByText('Morning lift');
  await tapControl('Back');

  await screen.findByText('Player 001');
  expectNoAwardControls();
  expect(screen.queryByRole('button', { name: /Sort by/ })).toBeNull();
});

test('a player sees the presets as Ways to earn', async () => {
  await launchIntoTab(await addMember(backend, team, 'player'), 'Roster');
  await tapControl('Ways to earn');

  expect(await screen.findByText('Morning lift')).toBeVisible();
  expect(screen.getByText('Study hall')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Morning lift|preset/ })).toBeNull();
});

test('closing the season makes Roster read-only', async () => {
  await launchIntoTab(team.head, 'Roster');
  await tapControl('+2 Morning lift', 'radio');
  await closeSeason(backend, team, Date.now());

  await screen.findByRole('button', { name: /^Player 001, OVR 0/ });
  expectNoAwardControls();
});
