import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import { devAdapters } from '../browser/devAdapters';

export function SharedFilesSection(): ReactElement {
  const { files } = useStore(devAdapters.shareSheet.store);
  return (
    <section>
      <h3>Shared files</h3>
      {files.length === 0 && <p>None since this page loaded.</p>}
      <ul>
        {files.map(({ fileName, objectUrl }) => (
          <li key={objectUrl}>
            <a href={objectUrl} download={fileName}>
              {fileName}
            </a>
          </li>
        ))}
      </ul>
    </section>
  );
}
