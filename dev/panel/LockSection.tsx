import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import { devApi } from '../devApi';
import { PanelSelect } from './PanelSelect';

const RESULT_LABELS = { success: 'Success', failure: 'Failure', notEnrolled: 'Not enrolled', manual: 'Ask here' };

const { authenticator } = devApi.adapters;

export function LockSection(): ReactElement {
  const { promptCount, resolvePrompt } = useStore(authenticator.promptStore);
  return (
    <section>
      <h3>Authentication and background</h3>
      <PanelSelect
        label="Authentication result"
        labels={RESULT_LABELS}
        value={useStore(authenticator.store).result}
        onChange={(result) => authenticator.store.setState({ result })}
      />
      {[30, 61].map((durationSeconds) => (
        <button key={durationSeconds} onClick={() => devApi.simulateBackground(durationSeconds)}>
          {`Background ${durationSeconds} s`}
        </button>
      ))}
      <p>{`Prompts since this page loaded: ${promptCount}`}</p>
      {resolvePrompt && (
        <>
          <button onClick={() => authenticator.answerPrompt('success')}>Pass the prompt</button>
          <button onClick={() => authenticator.answerPrompt('failure')}>Fail the prompt</button>
        </>
      )}
    </section>
  );
}
