export type CryptoProvider = {
  generateUuid(): string;
  /** Returns the lowercase hexadecimal SHA-256 of the UTF-8 encoding of `text`. */
  hashText(text: string): Promise<string>;
  /** Returns the lowercase hexadecimal SHA-256 of `bytes`. */
  hashBytes(bytes: Uint8Array): Promise<string>;
};
