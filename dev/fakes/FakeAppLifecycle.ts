import type { AppLifecycle, LifecycleState } from '../../src/platform/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(state: LifecycleState) => void>();
  settingsOpenCount = 0;

  subscribeToState(listener: (state: LifecycleState) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  emitState(state: LifecycleState): void {
    for (const listener of [...this.listeners]) listener(state);
  }
}
