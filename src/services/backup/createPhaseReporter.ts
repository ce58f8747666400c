import { throwIfCanceled, type TaskControl } from '../../domain/taskControl';

/** Takes the completed fraction of one phase. Throws TaskCanceledError when the task has been canceled. */
export type PhaseReporter = (phaseFraction: number) => void;

/** Maps one phase to the part of the task from `start` to `end`. Each report renders, so one is sent per percent. */
export function createPhaseReporter(control: TaskControl, label: string, start: number, end: number): PhaseReporter {
  let reportedPercent = -1;
  return (phaseFraction) => {
    throwIfCanceled(control);
    const percent = Math.floor(100 * (start + (end - start) * Math.min(phaseFraction || 0, 1)));
    if (percent !== reportedPercent) control.reportProgress?.({ label, fraction: percent / 100 });
    reportedPercent = percent;
  };
}
