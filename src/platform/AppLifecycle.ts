export type LifecycleState = 'active' | 'inactive' | 'background';

export type AppLifecycle = {
  getState(): LifecycleState;
  /** Returns the function that removes `listener`. */
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
  /** A monotonic time that ignores changes to the system clock. It pauses while the device is in deep sleep. */
  getUptimeMs(): number;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
};
