import type { StoreApi } from 'zustand/vanilla';

import type { AuthenticationResult, Authenticator } from '../../src/platform/Authenticator';
import { createFakeStore, type FakeStorage } from './createFakeStore';

/** With the `result` value `manual`, a prompt stays open until `answerPrompt` is called. */
type AuthenticatorState = { result: AuthenticationResult | 'manual' };

type PromptState = { promptCount: number; resolvePrompt: ((result: AuthenticationResult) => void) | null };

export class FakeAuthenticator implements Authenticator {
  readonly store: StoreApi<AuthenticatorState>;
  readonly promptStore = createFakeStore<PromptState>('prompt', { promptCount: 0, resolvePrompt: null }, undefined);

  constructor(storage?: FakeStorage) {
    this.store = createFakeStore<AuthenticatorState>('authenticator', { result: 'success' }, storage);
  }

  async isEnrolled(): Promise<boolean> {
    return this.store.getState().result !== 'notEnrolled';
  }

  async authenticateUser(): Promise<AuthenticationResult> {
    // As on a device, a new prompt cancels an open one.
    this.answerPrompt('failure');
    this.promptStore.setState(({ promptCount }) => ({ promptCount: promptCount + 1 }));
    const { result } = this.store.getState();
    return result === 'manual' ? new Promise((resolvePrompt) => this.promptStore.setState({ resolvePrompt })) : result;
  }

  answerPrompt(result: AuthenticationResult): void {
    this.promptStore.getState().resolvePrompt?.(result);
    this.promptStore.setState({ resolvePrompt: null });
  }
}
