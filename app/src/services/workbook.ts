import { unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

/** A roster of 1,000 rows unpacks to about 1 MB, but a 1 MB archive can unpack to 1 GB. */
const MAX_UNPACKED_BYTES = 16 * 1024 * 1024;

/** Returns null for an .xlsx file that unpacks to over `MAX_UNPACKED_BYTES`. Rejects a damaged one. */
export async function readWorkbookSheets(bytes: Uint8Array): Promise<Sheet[] | null> {
  let unpackedByteCount = 0;
  const entries = unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpackedByteCount += originalSize;
      return unpackedByteCount <= MAX_UNPACKED_BYTES;
    },
  });
  if (unpackedByteCount > MAX_UNPACKED_BYTES) return null;
  // readXlsxFile inflates an entry of 512 KiB or more in a Worker, which Hermes lacks, so it
  // receives an uncompressed archive.
  return readXlsxFile(zipSync(entries, { level: 0 }));
}
