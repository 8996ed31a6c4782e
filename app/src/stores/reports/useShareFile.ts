import { useEffect, useRef } from 'react';

import { deleteSharedFiles, shareFile } from '../../services/sharedFiles';

/** Returns `shareFile`. The file holds minors' data, so it is deleted after the caller unmounts. */
export function useShareFile(): typeof shareFile {
  const lastShareRef = useRef<Promise<void>>(null);
  useEffect(
    () => () => {
      void lastShareRef.current?.then(deleteSharedFiles, deleteSharedFiles);
    },
    [],
  );
  return (source, options) => {
    lastShareRef.current = shareFile(source, options);
    return lastShareRef.current;
  };
}
