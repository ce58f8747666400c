/** Delete all removes every name in this list. */
export const SECRET_NAMES = ['recoveryKey'] as const;
type SecretName = (typeof SECRET_NAMES)[number];

export type SecretStore = {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
};
