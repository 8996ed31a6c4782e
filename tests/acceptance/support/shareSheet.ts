import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Waits for the only call of the mocked `shareAsync`, and returns its file and options. */
export async function waitForSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = shareAsync.mock.calls[0];
  return { file: new File(uri), options };
}

export function writePrintOutput() {
  const file = new File(Paths.cache, 'print-output.pdf');
  file.write('%PDF');
  return { uri: file.uri };
}

export function listCachedFiles(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCachedFiles(entry) : entry.name));
}
