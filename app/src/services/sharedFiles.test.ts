import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { shareFile } from './sharedFiles';
import { listCachedFiles, writePrintOutput } from '../../../tests/acceptance/support/shareSheet';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_SOURCE = { stem: 'José-Standings', format: 'csv', content: 'Player' };

test('each shared file replaces the previous one', async () => {
  printToFileAsync.mockImplementation(async () => writePrintOutput());
  await shareFile(CSV_SOURCE);
  await shareFile({ stem: 'Report', format: 'pdf', content: '<p>Report</p>' });
  expect(listCachedFiles()).toEqual(['Report.pdf']);
});

test('a failure of the share sheet leaves no file', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Sharing failed'));
  await expect(shareFile(CSV_SOURCE)).rejects.toThrow('Sharing failed');
  expect(listCachedFiles()).toEqual([]);
});
