import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import writeExcelFile from 'write-excel-file/universal';

/**
 * Makes the picker return one file, and returns its cached copy. The test file must call
 * `jest.mock` for expo-document-picker and expo-file-system.
 */
export function mockPickedFile(name, content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  const uri = `file:///cache/${name}`;
  const file = {
    exists: true,
    size: bytes.length,
    bytes: jest.fn().mockResolvedValue(bytes),
    delete: jest.fn(),
  };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri }] });
  File.mockImplementation((requestedUri) => (requestedUri === uri ? file : { exists: false }));
  return file;
}

export async function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  const blob = await writeExcelFile(sheets).toBlob();
  return new Uint8Array(await blob.arrayBuffer());
}
