import { createStore } from 'zustand/vanilla';

import type { SharedFile, ShareSheet } from '../../src/platform/ShareSheet';
import type { BrowserFileStore } from './BrowserFileStore';

type SharedFileLink = { fileName: string; objectUrl: string };

/** Lists shared files in the dev panel. Saving also starts a browser download. */
export class BrowserShareSheet implements ShareSheet {
  readonly store = createStore<{ files: SharedFileLink[] }>(() => ({ files: [] }));
  private readonly fileStore: BrowserFileStore;

  constructor(fileStore: BrowserFileStore) {
    this.fileStore = fileStore;
  }

  private async recordFile({ path, mime }: SharedFile): Promise<SharedFileLink> {
    const blob = new Blob([await this.fileStore.readBlob(path)], { type: mime });
    const link = { fileName: path.slice(path.lastIndexOf('/') + 1), objectUrl: URL.createObjectURL(blob) };
    this.store.setState(({ files }) => ({ files: [...files, link] }));
    return link;
  }

  async shareFile(file: SharedFile): Promise<void> {
    await this.recordFile(file);
  }

  async saveFile(file: SharedFile): Promise<'saved'> {
    const { fileName, objectUrl } = await this.recordFile(file);
    Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
    return 'saved';
  }
}
