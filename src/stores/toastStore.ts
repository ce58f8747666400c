import { create } from 'zustand';

import { getUserMessage } from '../domain/errors';

type Toast = { message: string; isError: boolean; onUndo?: () => unknown };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, options: Pick<Toast, 'onUndo'> = {}): void {
  useToastStore.setState({ toast: { message, isError: false, ...options } });
}

/** Accepts a user-facing message, or a thrown value. */
export function showErrorToast(error: unknown): void {
  useToastStore.setState({
    toast: { message: typeof error === 'string' ? error : getUserMessage(error), isError: true },
  });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
