import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Where fakes keep their state across a reload. Jest tests pass none. */
export type FakeStorage = StateStorage | undefined;

/** Creates the observable state of one fake. The dev panel and tests change it with `setState`. */
export function createFakeStore<State>(name: string, initialState: State, storage: FakeStorage): StoreApi<State> {
  if (!storage) return createStore(() => initialState);
  return createStore<State>()(
    persist(() => initialState, { name: `evenkeel-dev:${name}`, storage: createJSONStorage(() => storage) }),
  );
}
