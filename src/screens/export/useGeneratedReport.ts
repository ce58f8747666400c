import { useEffect, useState } from 'react';

import useLatestCallback from 'use-latest-callback';

import { useServices } from '../../context/ServicesContext';
import { getUserMessage } from '../../domain/errors';
import { useCancelableTask } from '../../hooks/useCancelableTask';
import { deleteReport, generateReport, type GeneratedReport } from '../../services/reports/reportFiles';
import { useExportStore } from '../../stores/exportStore';

const INITIAL_PROGRESS = { label: 'Reading your records', fraction: 0 };
const DEFAULT_ERROR_MESSAGE = 'Your phone couldn’t finish the PDF. Your records haven’t been changed.';

type ReportGeneration = {
  report: GeneratedReport | undefined;
  errorMessage: string | null;
  progress: typeof INITIAL_PROGRESS;
  retryGeneration(): void;
};

/** Generates the report that the export store describes. Unmounting cancels it, or deletes its files. */
export function useGeneratedReport(): ReportGeneration {
  const services = useServices();
  const { progress, runTask } = useCancelableTask();
  const [report, setReport] = useState<GeneratedReport>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const startGeneration = useLatestCallback(() => {
    runTask(INITIAL_PROGRESS.label, (control) => generateReport(services, useExportStore.getState(), control)).then(
      setReport,
      (error: unknown) => setErrorMessage(getUserMessage(error, DEFAULT_ERROR_MESSAGE)),
    );
  });

  useEffect(() => startGeneration(), [startGeneration]);
  useEffect(() => () => void (report && deleteReport(services, report)), [services, report]);

  return {
    report,
    errorMessage,
    progress: progress ?? INITIAL_PROGRESS,
    retryGeneration() {
      setErrorMessage(null);
      startGeneration();
    },
  };
}
