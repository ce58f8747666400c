import { useEffect, useRef, useState } from 'react';

import { TaskCanceledError, type TaskControl } from '../domain/taskControl';

type TaskProgress = { label: string; fraction: number };

type CancelableTask = {
  /** Null while no task is running. */
  progress: TaskProgress | null;
  /** Resolves with undefined when the task is canceled, and rejects with any other error. */
  runTask<Result>(label: string, task: (control: TaskControl) => Promise<Result>): Promise<Result | undefined>;
  cancelTask(): void;
};

/** Runs one long task at a time with progress. Unmounting cancels it. */
export function useCancelableTask(): CancelableTask {
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<TaskProgress | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    cancelTask: () => controllerRef.current?.abort(),
    async runTask(label, task) {
      controllerRef.current?.abort();
      const controller = new AbortController();
      controllerRef.current = controller;
      const reportProgress = (value: TaskProgress | null): void =>
        void (controllerRef.current === controller && setProgress(value));
      reportProgress({ label, fraction: 0 });
      try {
        return await task({ signal: controller.signal, reportProgress });
      } catch (error) {
        if (error instanceof TaskCanceledError) return undefined;
        throw error;
      } finally {
        reportProgress(null);
      }
    },
  };
}
