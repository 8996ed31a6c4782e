import { screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import Papa from 'papaparse';

import { readStats, writeAwards } from '../support/awardFixtures';
import { closeSeason, startNextSeason } from '../support/seasonFixtures';
import { addUnclaimedPlayers, createTestTeam } from '../support/teamFixtures';
import { tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend } from './support/phone';
import { listCachedFiles, waitForSharedFile, writePrintOutput } from './support/shareSheet';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let team;
let players;

async function readCsvRows(file) {
  return Papa.parse(await file.text(), { header: true }).data;
}

async function openReports() {
  const services = await launchIntoTab(team.head, 'Insights');
  await tapControl('Reports');
  return services;
}

beforeEach(async () => {
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(async () => writePrintOutput());
  team = await createTestTeam(backend);
  players = await addUnclaimedPlayers(backend, team, 2);
  await writeAwards(backend, team, players, { note: 'New squat record' });
  await writeAwards(backend, team, [players[1]], {
    category: 'classroom',
    points: 4,
    note: 'Raised a D to a B',
    isPublic: false,
  });
  await waitFor(async () => {
    const stats = await Promise.all(players.map((player) => readStats(backend, team, player)));
    expect(stats).toMatchObject([{ awardCount: 1 }, { awardCount: 2 }]);
  });
});

test('exports the standings of an earlier season', async () => {
  await closeSeason(backend, team, Date.now());
  await startNextSeason(backend, team);
  await openReports();
  await tapControl('Fall 2026', 'radio');
  await tapControl('Export standings');

  const { file, options } = await waitForSharedFile();
  expect(file.name).toBe('Eagles-Football-Fall-2026-Standings.csv');
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  expect(await readCsvRows(file)).toMatchObject([
    { Rank: '1', Player: 'Player 002', 'Total points': '14' },
    { Rank: '2', Player: 'Player 001', 'Total points': '10' },
  ]);
});

test('leaving Reports deletes the exported file', async () => {
  await openReports();
  await tapControl('Export standings');
  const { file } = await waitForSharedFile();
  expect(listCachedFiles()).toContain(file.name);

  await tapControl('Back');
  await waitFor(() => expect(listCachedFiles()).toEqual([]));
});

test('exports one player’s award log, with their private awards', async () => {
  await openReports();
  await tapControl('Report on: Whole team');
  await tapControl(/Player 002/);
  await tapControl('Export award log');

  const { file } = await waitForSharedFile();
  expect(file.name).toBe('Player-002-Fall-2026-Award-log.csv');
  expect(await readCsvRows(file)).toMatchObject([
    { Player: 'Player 002', Points: '10', Visibility: 'Public', 'Given by': 'Coach Rivera' },
    { Player: 'Player 002', Points: '4', Visibility: 'Private', Note: 'Raised a D to a B' },
  ]);
});

test('creates a PDF with public notes only', async () => {
  await openReports();
  await tapControl('Create PDF');

  const { file, options } = await waitForSharedFile();
  const { html, ...printOptions } = printToFileAsync.mock.calls[0][0];
  expect(printOptions).toEqual({ width: 612, height: 792, textZoom: 100 });
  expect(html).toContain('New squat record');
  expect(html).not.toContain('Raised a D to a B');
  expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(await file.text()).toBe('%PDF');
  expect(listCachedFiles()).toEqual(['Eagles-Football-Fall-2026-Season-report.pdf']);
});

test('cancelling while the PDF renders shares nothing and leaves no file', async () => {
  let finishPrinting;
  printToFileAsync.mockReturnValue(new Promise((resolve) => (finishPrinting = resolve)));
  await openReports();
  await tapControl('Create PDF');
  await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
  await screen.findByRole('progressbar', { value: { text: '100%' } });
  await tapControl('Cancel');
  finishPrinting(writePrintOutput());

  await screen.findByRole('button', { name: 'Create PDF', disabled: false });
  expect(shareAsync).not.toHaveBeenCalled();
  expect(listCachedFiles()).toEqual([]);
});

test('a failed export offers a retry', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('Rendering failed'));
  await openReports();
  await tapControl('Create PDF');
  await tapControl('Retry');

  expect((await waitForSharedFile()).file.extension).toBe('.pdf');
});

test('exports are disabled offline', async () => {
  const { connectivity } = await openReports();
  connectivity.setOffline(true);

  await screen.findByText('Connect to create reports');
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});
