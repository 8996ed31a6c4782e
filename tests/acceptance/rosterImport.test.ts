import { screen } from '@testing-library/react-native';
import { listActivePlayers } from '@varsity99/core';

import { addMember, addUnclaimedPlayers, createTestTeam, readTeam } from '../support/teamFixtures';
import { createWorkbook, mockPickedFile } from './support/filePicker';
import { fillField, openTab, tapControl } from './support/gestures';
import { setUpNetwork } from './support/network';
import { backend } from './support/phone';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const network = setUpNetwork();
let team;

beforeEach(async () => {
  team = await createTestTeam(backend);
});

function createNameList(nameCount) {
  return Array.from({ length: nameCount }, (_, index) => `Recruit ${index + 1}`).join('\n');
}

async function readPlayers() {
  return listActivePlayers(await readTeam(backend, team));
}

async function openImport(sourceLabel, account = team.head) {
  await network.launchApp({ account });
  await openTab('Roster');
  await tapControl('Add players');
  await tapControl(sourceLabel, 'radio');
}

async function previewText(text) {
  await openImport('Paste');
  await fillField('Names or spreadsheet cells', text);
  await tapControl('Preview');
}

async function previewFile(fileName, content) {
  mockPickedFile(fileName, content);
  await openImport('File');
  await tapControl('Choose file');
}

describe('paste', () => {
  test('150 players import in one step', async () => {
    await previewText(createNameList(150));
    await tapControl('Add 150 players');

    await screen.findByText('Added 150 players');
    expect(await readPlayers()).toHaveLength(150);
    expect(await screen.findByLabelText(/^Recruit 1, OVR 0/)).toBeVisible();
  });

  test('nothing is saved before confirming, and the text is kept', async () => {
    await previewText('Jordan Lee');
    await tapControl('Change list');

    expect(await screen.findByDisplayValue('Jordan Lee')).toBeVisible();
    expect(await readPlayers()).toEqual([]);
  });

  test('likely duplicates start unchecked', async () => {
    await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
    await previewText('JORDAN LEE\nSam Okafor\nSamuel Okafor');

    expect(await screen.findByText('Already on the roster: Jordan Lee')).toBeOnTheScreen();
    expect(await screen.findByText('Also in this list: Sam Okafor')).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(
      'Sam Okafor',
    );
  });

  test('a selection over the open slots is blocked until rows are unchecked', async () => {
    await addUnclaimedPlayers(backend, team, 149);
    await previewText('Jordan Lee\nSam Okafor');
    await screen.findByText('The roster has 1 open spot. Untick 1 to continue.');
    expect(screen.getByLabelText('Add 2 players')).toBeDisabled();

    await tapControl('Jordan Lee', 'checkbox');
    await tapControl('Add 1 player');
    await screen.findByText('Added 1 player');
    expect((await readPlayers()).at(-1).displayName).toBe('Sam Okafor');
  });

  test('each invalid row is listed with its number and cause', async () => {
    await previewText('Name,Jersey\nJordan Lee,1x\n,7\n,8\nSam Okafor,9\n,10');

    expect(await screen.findByText('Rows 3–4, 6 skipped')).toBeOnTheScreen();
    expect(screen.getByText(/^There’s no name/)).toBeOnTheScreen();
    expect(screen.getByText('Row 2 kept, with a detail left out')).toBeOnTheScreen();
    expect(screen.getByText(/^The jersey isn’t 1 to 3 digits/)).toBeOnTheScreen();
  });

  test('a retry after a lost reply adds each player once', async () => {
    await previewText(createNameList(80));
    network.proxies.functions.dropNextReply(/importPlayers/);
    await tapControl('Add 80 players');
    await screen.findByText(/Couldn’t reach the server/);
    await tapControl('Add 80 players');

    await screen.findByText('Added 80 players');
    expect(await readPlayers()).toHaveLength(80);
  });

  test('an empty list is refused', async () => {
    await previewText(' ');

    expect(await screen.findByText(/^No names were found/)).toBeVisible();
  });
});

describe('file', () => {
  test('case 20: a CSV file keeps jerseys 0, 00 and blank distinct', async () => {
    await previewFile('roster.csv', 'Name;#;Phone\nAl Diaz;0;555\nBo Chen;00;555\nCy Park;;555');
    expect(await screen.findByText('#0')).toBeOnTheScreen();
    expect(await screen.findByText('#00')).toBeOnTheScreen();
    await tapControl('Add 3 players');

    await screen.findByText('Added 3 players');
    expect((await readPlayers()).map((player) => player.jerseyNumber)).toEqual(['0', '00', null]);
  });

  test('a workbook imports the sheet with a name column, and names that sheet', async () => {
    const workbook = await createWorkbook({
      Schedule: [['Opponent'], ['Central High']],
      Varsity: [
        ['First', 'Last', 'No.', 'Grad Year'],
        ['Zoë', 'Müller', 12, 2028],
      ],
    });
    await previewFile('ROSTER.XLSX', workbook);
    expect(await screen.findByText('Sheet “Varsity” · 1 player')).toBeOnTheScreen();
    await tapControl('Add 1 player');

    await screen.findByText('Added 1 player');
    expect(await readPlayers()).toMatchObject([
      { displayName: 'Zoë Müller', jerseyNumber: '12', gradYear: 2028 },
    ]);
  });

  test('each refused file gets its cause and fix', async () => {
    const refusals = [
      ['legacy.XLS', 'Jordan Lee', /^\.xls files aren’t supported\. Save/],
      ['roster.numbers', 'Jordan Lee', /^\.numbers files aren’t supported/],
      ['roster.pdf', 'Jordan Lee', /^\.pdf files aren’t supported/],
      ['damaged.xlsx', 'Jordan Lee', /couldn’t be opened.*Save a new copy/],
      ['large.csv', 'a'.repeat(1024 * 1024 + 1), /over 1 MB.*Copy only/],
      ['long.csv', createNameList(1001), /more than 1,000 rows\. Keep only/],
      ['wide.csv', 'a,'.repeat(501), /too many columns\. Put each/],
      ['latin1.csv', Buffer.from('Zoë Müller', 'latin1'), /isn’t UTF-8.*“CSV UTF-8”/],
      ['quote.csv', 'Name\n"Jordan Lee', /^Row 2: A quotation mark.*Remove it/],
      ['unnamed.csv', 'Last,Jersey\nLee,7', /^Row 1: No column holds a full name\. Label/],
      ['repeated.csv', 'Name,Name\nAl Diaz,Bo Chen', /^Row 1: Two columns.*rename one/],
      ['empty.csv', '', /^No names were found\. Put one/],
    ];
    await openImport('File');

    for (const [fileName, content, expectedText] of refusals) {
      mockPickedFile(fileName, content);
      await tapControl('Choose file');
      expect(await screen.findByText(expectedText)).toBeVisible();
    }
  });
});

describe('by hand', () => {
  test('an assistant adds a player, and the form clears for the next', async () => {
    await openImport('By hand', await addMember(backend, team, 'assistant'));
    await fillField('Name', 'Jordan Lee');
    await fillField('Jersey (optional)', '00');
    await tapControl('Add player');

    await screen.findByText('Added Jordan Lee');
    expect(await readPlayers()).toMatchObject([{ displayName: 'Jordan Lee', jerseyNumber: '00' }]);
    expect(screen.queryByDisplayValue('Jordan Lee')).toBeNull();
  });

  test('a likely duplicate is added only after a confirmation', async () => {
    await addMember(backend, team, 'player', { displayName: 'Jordan Lee' });
    await openImport('By hand');
    await fillField('Name', 'Jordan Lee');
    await tapControl('Add player');
    await screen.findByText('Already on the roster: Jordan Lee');
    expect(await readPlayers()).toHaveLength(1);

    await tapControl('Add anyway');
    await screen.findByText('Added Jordan Lee');
    expect(await readPlayers()).toHaveLength(2);
  });

  test('a typed name persists after an import from another source', async () => {
    await openImport('By hand');
    await fillField('Name', 'Jordan Lee');
    await tapControl('Paste', 'radio');
    await fillField('Names or spreadsheet cells', 'Sam Okafor');
    await tapControl('Preview');
    await tapControl('Add 1 player');

    expect(await screen.findByDisplayValue('Jordan Lee')).toBeVisible();
  });

  test('Retry after a lost reply adds the player once', async () => {
    await openImport('By hand');
    await fillField('Name', 'Jordan Lee');
    network.proxies.functions.dropNextReply(/importPlayers/);
    await tapControl('Add player');
    await tapControl('Retry');

    await screen.findByText('Added Jordan Lee');
    expect(await readPlayers()).toHaveLength(1);
  });
});
