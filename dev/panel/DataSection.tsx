import { useState, type ReactElement } from 'react';

import { devApi } from '../devApi';

const LOADING_STATUS = 'Writing 18 months of records…';

export function DataSection(): ReactElement {
  const [status, setStatus] = useState('');

  function loadDemoData(): void {
    setStatus(LOADING_STATUS);
    devApi.loadDemoData().then(
      () => setStatus('Demo data loaded.'),
      (error: Error) => setStatus(error.message),
    );
  }

  return (
    <section>
      <h3>Data</h3>
      <button disabled={status === LOADING_STATUS} onClick={loadDemoData}>
        Load demo data
      </button>
      <button onClick={() => void devApi.resetInstallation()}>Reset</button>
      {status && <p>{status}</p>}
    </section>
  );
}
