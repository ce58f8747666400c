import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import { devApi } from '../devApi';
import { PanelSelect } from './PanelSelect';

const RESULT_LABELS = { success: 'Success', failure: 'Failure', notEnrolled: 'Not enrolled' };

const { store } = devApi.adapters.authenticator;

export function LockSection(): ReactElement {
  return (
    <section>
      <h3>Authentication and background</h3>
      <PanelSelect
        label="Authentication result"
        labels={RESULT_LABELS}
        value={useStore(store).result}
        onChange={(result) => store.setState({ result })}
      />
      {[30, 61].map((durationSeconds) => (
        <button key={durationSeconds} onClick={() => devApi.simulateBackground(durationSeconds)}>
          {`Background ${durationSeconds} s`}
        </button>
      ))}
    </section>
  );
}
