/** Passed to a long-running service function. */
export type TaskControl = {
  signal?: AbortSignal;
  /** `fraction` is 0 to 1. `label` is displayed to the user. */
  reportProgress?(progress: { label: string; fraction: number }): void;
};

export class TaskCanceledError extends Error {
  constructor() {
    super('The task was canceled through its AbortSignal');
    this.name = 'TaskCanceledError';
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCanceled({ signal }: TaskControl): void {
  if (signal?.aborted) throw new TaskCanceledError();
}
