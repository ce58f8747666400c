import { UserError } from '../../domain/errors';
import type { PageLayout } from '../../domain/reports/pageLayout';
import { TaskCanceledError, throwIfCanceled, type TaskControl } from '../../domain/taskControl';
import { createTaskQueue } from '../../domain/taskQueue';
import type { PdfRenderer } from '../../platform/PdfRenderer';

export const RENDER_TIMEOUT_MS = 120_000;

// A native render cannot be canceled, and a second one hangs if it starts before the first has ended.
const enqueueRender = createTaskQueue();

function renderWithTimeout(renderer: PdfRenderer, html: string, layout: PageLayout): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      const userMessage = 'Making the PDF took too long. Keep Evenkeel open and try again.';
      reject(
        new UserError(`renderPdf did not settle within RENDER_TIMEOUT_MS (${RENDER_TIMEOUT_MS})`, { userMessage }),
      );
    }, RENDER_TIMEOUT_MS);
    void renderer
      .renderPdf(html, layout)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Renders one document at a time. Rejects as soon as the task is canceled, without waiting for the renderer. */
export function renderHtml(
  renderer: PdfRenderer,
  html: string,
  layout: PageLayout,
  control: TaskControl,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const rejectAsCanceled = (): void => reject(new TaskCanceledError());
    control.signal?.addEventListener('abort', rejectAsCanceled);
    void enqueueRender(() => {
      throwIfCanceled(control);
      return renderWithTimeout(renderer, html, layout);
    })
      .then(resolve, reject)
      .finally(() => control.signal?.removeEventListener('abort', rejectAsCanceled));
  });
}
