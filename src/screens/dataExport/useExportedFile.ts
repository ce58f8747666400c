import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { deleteExportFiles, type ExportedFile } from '../../services/dataExport/exportFiles';

type ExportedFileState = {
  file: ExportedFile | null;
  trackExport(pendingFile: Promise<ExportedFile>): Promise<void>;
  dismissFile(): void;
};

/** Deletes the files on unmount, not on dismissal: on Android the recipient reads one after the share sheet closes. */
export function useExportedFile(): ExportedFileState {
  const services = useServices();
  const [file, setFile] = useState<ExportedFile | null>(null);
  const lastExportRef = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(
    // A file that cannot be deleted now is deleted at the next start-up.
    () => () => void lastExportRef.current.finally(() => deleteExportFiles(services)).catch(() => undefined),
    [services],
  );

  return {
    file,
    async trackExport(pendingFile) {
      lastExportRef.current = pendingFile;
      setFile(await pendingFile);
    },
    dismissFile: () => setFile(null),
  };
}
