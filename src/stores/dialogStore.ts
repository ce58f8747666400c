import { create } from 'zustand';

type DialogOptions<Value> = {
  title: string;
  message: string;
  /** The first action is the primary one. */
  actions: { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel?: string;
};

export type OpenDialog = DialogOptions<unknown> & { resolveChoice(value: unknown): void };

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function closeDialog(value: unknown = null): void {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  dialog?.resolveChoice(value);
}

/** Resolves with the chosen action's value, or null when the dialog is canceled. */
export function showDialog<const Value>(options: DialogOptions<Value>): Promise<Value | null> {
  closeDialog();
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolveChoice: resolve } }));
}

export async function requestConfirmation(options: {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}): Promise<boolean> {
  const { title, message, confirmLabel, isDestructive } = options;
  return (
    (await showDialog({ title, message, actions: [{ label: confirmLabel, value: true, isDestructive }] })) ?? false
  );
}
