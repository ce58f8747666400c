import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetCallbacks: (() => void)[] = [];

/** Creates a store that returns to `initialState` after delete all and after a restore. */
export function createResettableStore<State>(initialState: State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

export function resetStores(): void {
  for (const resetStore of resetCallbacks) resetStore();
}
