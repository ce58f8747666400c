import type { StoreApi } from 'zustand/vanilla';

import type { Authenticator } from '../../src/platform/Authenticator';
import { createFakeStore, type FakeStorage } from './createFakeStore';

type AuthenticatorState = { result: 'success' | 'failure' | 'notEnrolled' };

export class FakeAuthenticator implements Authenticator {
  readonly store: StoreApi<AuthenticatorState>;

  constructor(storage?: FakeStorage) {
    this.store = createFakeStore<AuthenticatorState>('authenticator', { result: 'success' }, storage);
  }

  async isEnrolled(): Promise<boolean> {
    return this.store.getState().result !== 'notEnrolled';
  }

  async authenticateUser(): Promise<AuthenticatorState['result']> {
    return this.store.getState().result;
  }
}
