export type LifecycleState = 'active' | 'inactive' | 'background';

export type AppLifecycle = {
  /** Returns the function that removes `listener`. */
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
};
