import type { StoreApi } from 'zustand/vanilla';

import type { SecretStore } from '../../src/platform/SecretStore';
import { createFakeStore, type FakeStorage } from './createFakeStore';

export class FakeSecretStore implements SecretStore {
  readonly store: StoreApi<Record<string, string | null>>;

  constructor(storage?: FakeStorage) {
    this.store = createFakeStore<Record<string, string | null>>('secrets', {}, storage);
  }

  async getSecret(name: string): Promise<string | null> {
    return this.store.getState()[name] ?? null;
  }

  async setSecret(name: string, value: string): Promise<void> {
    this.store.setState({ [name]: value });
  }

  async deleteSecret(name: string): Promise<void> {
    this.store.setState({ [name]: null });
  }
}
