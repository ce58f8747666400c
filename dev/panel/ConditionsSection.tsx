import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import { deviceConditions } from '../browser/deviceConditions';

const CONDITIONS = [
  ['isLibraryDenied', 'Deny photo access'],
  ['isCameraDenied', 'Deny camera access'],
  ['isDiskFull', 'Disk full for files'],
  ['isDatabaseFull', 'Disk full for the database'],
] as const;

export function ConditionsSection(): ReactElement {
  const conditions = useStore(deviceConditions);
  return (
    <section>
      <h3>Permissions and storage</h3>
      {CONDITIONS.map(([key, label]) => (
        <label key={key}>
          {label}
          <input
            type="checkbox"
            checked={conditions[key]}
            onChange={(event) => deviceConditions.setState({ [key]: event.target.checked })}
          />
        </label>
      ))}
    </section>
  );
}
