import { getDocumentAsync } from 'expo-document-picker';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { pickRosterFile } from './rosterFile';
import { createWorkbook, mockPickedFile } from '../../../tests/acceptance/support/filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const OPTIONS = { schoolEndYear: 2027 };
const MEBIBYTE = 1024 * 1024;
const PLAYERS = [{ displayName: 'Zoë Müller', jerseyNumber: null, gradYear: null }];
const SIZE_ERRORS = [{ rowNumber: null, errorCode: 'fileTooLarge' }];

async function createPaddedWorkbook(paddingByteCount) {
  const workbook = await createWorkbook({ Roster: [['Name'], ['Zoë Müller']] });
  const padding = strToU8(`<item>${' '.repeat(paddingByteCount)}</item>`);
  return zipSync({
    ...unzipSync(workbook),
    'customXml/item1.xml': new Uint8Array(padding),
  });
}

test('a workbook with a large entry is read without a Worker, which Hermes lacks', async () => {
  mockPickedFile('roster.xlsx', await createPaddedWorkbook(MEBIBYTE));

  expect(globalThis.Worker).toBeUndefined();
  expect(await pickRosterFile(OPTIONS)).toMatchObject({ roster: { players: PLAYERS } });
});

test('a small workbook that unpacks to over 16 MiB is refused', async () => {
  const file = mockPickedFile('roster.xlsx', await createPaddedWorkbook(16 * MEBIBYTE));

  expect(file.size).toBeLessThan(MEBIBYTE);
  expect((await pickRosterFile(OPTIONS)).roster.errors).toEqual(SIZE_ERRORS);
});

test('a file over 1 MiB is refused before it is read', async () => {
  const file = mockPickedFile('roster.csv', 'a'.repeat(MEBIBYTE + 1));

  expect((await pickRosterFile(OPTIONS)).roster.errors).toEqual(SIZE_ERRORS);
  expect(file.bytes).not.toHaveBeenCalled();
});

test.each(['ROSTER.CSV', 'roster.txt', 'Roster 8.12'])('%s is read as text', async (fileName) => {
  mockPickedFile(fileName, '\ufeffName\r\nZoë Müller');

  expect((await pickRosterFile(OPTIONS)).roster.players).toEqual(PLAYERS);
});

test.each(['valid.csv', 'damaged.xlsx', 'unsupported.pdf'])(
  'the cached copy of %s is deleted',
  async (fileName) => {
    const file = mockPickedFile(fileName, 'Zoë Müller');
    await pickRosterFile(OPTIONS);

    expect(file.delete).toHaveBeenCalledTimes(1);
  },
);

test('canceling the picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickRosterFile(OPTIONS)).toBeNull();
});
