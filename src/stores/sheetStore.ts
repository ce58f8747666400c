import { create } from 'zustand';

/** While `openSheetCount` is positive, the screens are hidden from assistive technology. */
export const useSheetStore = create(() => ({ openSheetCount: 0 }));

export function adjustOpenSheetCount(difference: 1 | -1): void {
  useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + difference }));
}
