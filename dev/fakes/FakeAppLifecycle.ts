import type { AppLifecycle, LifecycleState } from '../../src/platform/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(state: LifecycleState) => void>();
  private state: LifecycleState = 'active';
  /** Constant unless a caller changes it, as on a device that sleeps whenever the app is in the background. */
  uptimeMs = 0;
  settingsOpenCount = 0;

  getState(): LifecycleState {
    return this.state;
  }

  subscribeToState(listener: (state: LifecycleState) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  getUptimeMs(): number {
    return this.uptimeMs;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  emitState(state: LifecycleState): void {
    this.state = state;
    for (const listener of [...this.listeners]) listener(state);
  }
}
