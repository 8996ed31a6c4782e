import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_PRESETS } from '@varsity99/core';

import { addMember, addUnclaimedPlayers, createTestTeam } from '../support/teamFixtures';
import { fillField, tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend } from './support/phone';
import { deleteMemberEntry } from '../support/deletionFixtures';
import { createGroup, readSettingsList, writeSettingsList } from '../support/settingsFixtures';

let team;
let players;

beforeEach(async () => {
  team = await createTestTeam(backend);
  players = await addUnclaimedPlayers(backend, team, 3);
});

test('an assistant cannot edit presets or groups', async () => {
  await launchIntoTab(await addMember(backend, team, 'assistant'), 'Roster');

  await screen.findByText('+2 Morning lift');
  expect(screen.queryByRole('button', { name: /^Edit (presets|groups)$/ })).toBeNull();
});

describe('presets', () => {
  beforeEach(async () => {
    await launchIntoTab(team.head, 'Roster');
    await tapControl('Edit presets');
  });

  async function savePreset() {
    await tapControl('Save preset');
    await screen.findByText('Preset saved');
    return readSettingsList(backend, team, 'presets');
  }

  test('the twentieth preset is saved, and no more can be added', async () => {
    const presets = Array.from({ length: 19 }, (_, index) => ({
      ...DEFAULT_PRESETS[0],
      id: randomUUID(),
      name: `Preset ${index}`,
    }));
    await writeSettingsList(backend, team, 'presets', presets);
    await screen.findByText('19 of 20 presets');
    await tapControl('Add preset');
    await fillField('Preset name', '  Film   study ');
    await tapControl('Program', 'radio');
    await tapControl('Increase Points');

    expect(await savePreset()).toMatchObject([
      ...presets,
      { name: 'Film study', category: 'program', points: 3, isPublic: true },
    ]);
    await screen.findByText('20 of 20 presets');
    expect(screen.getByRole('button', { name: 'Add preset' })).toBeDisabled();
  });

  test.each([
    [' ', 'Use 2 to 40 characters'],
    ['morning LIFT', 'Another preset has this name'],
  ])('the name "%s" is refused', async (name, expectedText) => {
    await tapControl('Add preset');
    await fillField('Preset name', name);
    fireEvent.press(screen.getByRole('button', { name: 'Save preset' }));

    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(await readSettingsList(backend, team, 'presets')).toMatchObject(DEFAULT_PRESETS);
  });

  test('a private preset stays private in another category', async () => {
    await tapControl(/Study hall/);
    await tapControl('Citizen', 'radio');

    expect((await savePreset())[4]).toMatchObject({
      name: 'Study hall',
      category: 'citizen',
      isPublic: false,
    });
  });

  test('a preset is deleted after a confirmation', async () => {
    await tapControl(/Morning lift/);
    await tapControl('Delete preset');
    await screen.findByText('Delete “Morning lift”?');
    await tapControl('Delete');

    await screen.findByText('10 of 20 presets');
    expect(await readSettingsList(backend, team, 'presets')).toMatchObject(
      DEFAULT_PRESETS.slice(1),
    );
  });

  test('leaving an edited preset asks first', async () => {
    await tapControl(/Morning lift/);
    await tapControl('Increase Points');
    await tapControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('groups', () => {
  async function openGroups(groups) {
    await writeSettingsList(backend, team, 'groups', groups);
    await launchIntoTab(team.head, 'Roster');
    await tapControl('Edit groups');
  }

  async function saveGroup() {
    await tapControl('Save group');
    await screen.findByText('Group saved');
    return readSettingsList(backend, team, 'groups');
  }

  test('a group needs a valid name and a player', async () => {
    await openGroups([]);
    await tapControl('Add group');
    await fillField('Group name', 'x'.repeat(31));
    await tapControl('Save group');

    expect(await screen.findByText('Use 2 to 30 characters')).toBeVisible();
    expect(screen.getByText('Pick at least one player')).toBeVisible();
    expect(await readSettingsList(backend, team, 'groups')).toEqual([]);
  });

  test('saving a new group drops a deleted member from the others', async () => {
    await deleteMemberEntry(backend, team, players[2]);
    await openGroups([createGroup('Varsity', players.slice(1))]);
    await tapControl('Add group');
    await fillField('Group name', 'JV');
    await tapControl('Player 001', 'checkbox');

    expect(await saveGroup()).toMatchObject([
      { name: 'Varsity', membershipIds: [players[1].membershipId] },
      { name: 'JV', membershipIds: [players[0].membershipId] },
    ]);
  });

  test('an edit keeps a group that another phone added meanwhile', async () => {
    const [varsity, seniors] = [
      createGroup('Varsity', players.slice(1)),
      createGroup('Seniors', players),
    ];
    await openGroups([varsity]);
    await tapControl('Varsity, 2 players');
    await tapControl('Player 003', 'checkbox');
    await writeSettingsList(backend, team, 'groups', [varsity, seniors]);

    expect(await saveGroup()).toEqual([
      { ...varsity, membershipIds: [players[1].membershipId] },
      seniors,
    ]);
  });

  test('a group is deleted after a confirmation', async () => {
    await openGroups([createGroup('Varsity', players)]);
    await tapControl('Varsity, 3 players');
    await tapControl('Delete group');
    await tapControl('Delete');

    await screen.findByText('No groups yet');
    expect(await readSettingsList(backend, team, 'groups')).toEqual([]);
  });
});
