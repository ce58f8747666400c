/** `path` is relative to the data directory. Its last segment is the name that the recipient sees. */
export type SharedFile = { path: string; mime: string };

export type ShareSheet = {
  /** Resolves identically whether the user shared or canceled. */
  shareFile(file: SharedFile): Promise<void>;
  /** Returns `unknown` where the platform does not report the user's choice. */
  saveFile(file: SharedFile): Promise<'saved' | 'canceled' | 'unknown'>;
};
