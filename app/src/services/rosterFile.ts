import {
  createRejectedRoster,
  decodeRosterBytes,
  findRosterSheet,
  LIMITS,
  parseRosterRows,
  parseRosterText,
  type ParsedRoster,
  type RosterOptions,
} from '@varsity99/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { readWorkbookSheets } from './workbook';

/** Cloud drives can supply a file without an extension. */
const SUPPORTED_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx', ''];

export interface RosterSource {
  roster: ParsedRoster;
  fileName?: string;
  sheetName?: string;
}

type RosterFileResult =
  | RosterSource
  | { errorCode: 'unsupportedFile'; extension: string }
  | { errorCode: 'unreadableFile' };

function getExtension(fileName: string): string {
  return /\.[a-z][a-z\d]*$/.exec(fileName.toLowerCase())?.[0] ?? '';
}

function parseTextFile(bytes: Uint8Array, options: RosterOptions): RosterSource {
  const decoded = decodeRosterBytes(bytes);
  if ('errorCode' in decoded) return { roster: createRejectedRoster(decoded.errorCode) };
  return { roster: parseRosterText(decoded.text, options) };
}

async function parseWorkbook(bytes: Uint8Array, options: RosterOptions): Promise<RosterSource> {
  const sheets = await readWorkbookSheets(bytes);
  if (!sheets) return { roster: createRejectedRoster('fileTooLarge') };
  const sheet = findRosterSheet(sheets);
  return { roster: parseRosterRows(sheet?.data ?? [], options), sheetName: sheet?.sheet };
}

async function readRosterFile(
  file: File,
  fileName: string,
  options: RosterOptions,
): Promise<RosterFileResult> {
  const extension = getExtension(fileName);
  if (!SUPPORTED_EXTENSIONS.includes(extension)) return { errorCode: 'unsupportedFile', extension };
  if (file.size > LIMITS.maxImportFileBytes) {
    return { roster: createRejectedRoster('fileTooLarge') };
  }
  const parseBytes = extension === '.xlsx' ? parseWorkbook : parseTextFile;
  return { ...(await parseBytes(await file.bytes(), options)), fileName };
}

/** Opens the system's file picker and parses the choice. Returns null on cancel. Never rejects. */
export async function pickRosterFile(options: RosterOptions): Promise<RosterFileResult | null> {
  try {
    // Android's providers disagree on a CSV file's MIME type, so a filter would hide valid files.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const cachedFile = new File(asset.uri);
    try {
      return await readRosterFile(cachedFile, asset.name, options);
    } finally {
      // Other columns can hold minors' addresses and birth dates.
      if (cachedFile.exists) cachedFile.delete();
    }
  } catch {
    return { errorCode: 'unreadableFile' };
  }
}
