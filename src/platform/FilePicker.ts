export type FileSource = 'library' | 'camera' | 'files';

/** `uri` is outside the data directory. Pass it to `FileStore.releaseExternalFile` when done with it. */
export type PickedFile = { uri: string; fileName: string | null; mime: string; byteCount: number | null };

/** `files` is empty when the user cancels. */
export type PickResult = { status: 'picked'; files: PickedFile[] } | { status: 'denied' };

export type FilePicker = {
  pickFiles(source: FileSource, maxFileCount: number): Promise<PickResult>;
  /** Returns the result of a picker behind which Android destroyed the app. */
  getPendingFiles(): Promise<PickedFile[]>;
};
