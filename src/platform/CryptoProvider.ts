/** `nonce` is 12 bytes long, and must not repeat under one key. */
export type AesGcmParameters = { nonce: Uint8Array; additionalData: Uint8Array };

export const AES_GCM_TAG_BYTES = 16;

/** AES-256-GCM under one key. A `ciphertext` ends with its authentication tag. */
export type AesGcmCipher = {
  encryptBytes(plaintext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array>;
  /** Rejects when authentication fails. */
  decryptBytes(ciphertext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array>;
};

export type CryptoProvider = {
  generateUuid(): string;
  /** Returns bytes from the operating system's secure random source. */
  generateRandomBytes(byteCount: number): Uint8Array;
  /** Returns the lowercase hexadecimal SHA-256 of the UTF-8 encoding of `text`. */
  hashText(text: string): Promise<string>;
  /** Returns the lowercase hexadecimal SHA-256 of `bytes`. */
  hashBytes(bytes: Uint8Array): Promise<string>;
  /** `hexKey` has 64 hexadecimal digits. */
  createCipher(hexKey: string): Promise<AesGcmCipher>;
};
