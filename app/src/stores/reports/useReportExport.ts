import type { ReportScope } from '@varsity99/core';
import { useEffect, useRef, useState } from 'react';

import { createReport, type ReportType } from './createReport';
import { useShareFile } from './useShareFile';
import type { LoadProgress } from '../../data/pagedLoader';
import { useServices } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';
import { useAction, type Action } from '../useAction';

export interface ExportStatus {
  reportType: ReportType;
  /** Null until the records are counted. */
  progress: LoadProgress | null;
}

interface ReportExport extends Action<[ReportType]> {
  /** Null once the file is written or the export is canceled, even while `isPending`. */
  status: ExportStatus | null;
  cancel: () => void;
}

/** Creates a report on `scope` and opens the share sheet. Unmounting cancels it. */
export function useReportExport(scope: ReportScope): ReportExport {
  const { db } = useServices().firebase;
  const { logoUrl } = useCurrentTeam();
  const shareFile = useShareFile();
  const [status, setStatus] = useState<ExportStatus | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction(async (reportType: ReportType) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus({ reportType, progress: null });
    try {
      const report = await createReport(
        db,
        { reportType, scope, logoUrl },
        { signal, onProgress: (progress) => setStatus({ reportType, progress }) },
      );
      await shareFile(report, { signal, onWritten: () => setStatus(null) });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setStatus(null);
    }
  });

  function cancelExport(): void {
    controllerRef.current?.abort();
    setStatus(null);
  }

  return { ...action, status, cancel: cancelExport };
}
