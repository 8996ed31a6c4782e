import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const OUTPUT_DIRECTORY_NAME = 'exports';

const SHARE_OPTIONS_BY_FORMAT = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

/** US Letter, in points. `textZoom` stops Android's font scale from overflowing a page. */
const PRINT_OPTIONS = { width: 612, height: 792, textZoom: 100 };

export interface ShareableFile {
  /** The file name without its extension. */
  stem: string;
  format: keyof typeof SHARE_OPTIONS_BY_FORMAT;
  /** Text for `csv`, HTML for `pdf` and base64 for `png`. */
  content: string;
}

interface ShareOptions {
  signal?: AbortSignal;
  onWritten?: () => void;
}

function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
}

/** Never throws, so that it is safe in cleanup code. */
export function deleteSharedFiles(): void {
  try {
    const outputDirectory = getOutputDirectory();
    if (outputDirectory.exists) outputDirectory.delete();
  } catch {
    // The next `shareFile` call retries the deletion.
  }
}

async function writeFile(file: File, { format, content }: ShareableFile): Promise<void> {
  if (format === 'pdf') {
    const { uri } = await printToFileAsync({ html: content, ...PRINT_OPTIONS });
    await new File(uri).move(file, { overwrite: true });
  } else {
    file.create({ overwrite: true });
    file.write(content, { encoding: format === 'png' ? 'base64' : 'utf8' });
  }
}

/**
 * Replaces the previously shared file with `source`, and opens the share sheet unless `signal` has
 * aborted. The file outlives the sheet, because an Android app can read it after the sheet closes.
 */
export async function shareFile(
  source: ShareableFile,
  { signal, onWritten }: ShareOptions = {},
): Promise<void> {
  deleteSharedFiles();
  const outputDirectory = getOutputDirectory();
  outputDirectory.create({ idempotent: true });
  const file = new File(outputDirectory, `${source.stem}.${source.format}`);
  try {
    await writeFile(file, source);
    onWritten?.();
    if (signal?.aborted) deleteSharedFiles();
    else await shareAsync(file.uri, SHARE_OPTIONS_BY_FORMAT[source.format]);
  } catch (error) {
    deleteSharedFiles();
    throw error;
  }
}
