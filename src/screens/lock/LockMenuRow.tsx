import type { ReactElement } from 'react';

import { PlainRow, Toggle } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { useIsPasscodeMissing } from '../../hooks/useIsPasscodeMissing';
import { changeLockSetting, NO_PASSCODE_MESSAGE } from '../../stores/lockStore';

export function LockMenuRow(): ReactElement {
  const services = useServices();
  const { lockEnabled } = useProfile().settings;
  const isPasscodeMissing = useIsPasscodeMissing();
  return (
    <PlainRow
      icon="lock-closed"
      tone="brand"
      title="App lock"
      subtitle={isPasscodeMissing ? NO_PASSCODE_MESSAGE : 'Face, fingerprint or passcode'}
      trailing={
        <Toggle
          label="App lock"
          value={lockEnabled}
          disabled={isPasscodeMissing && !lockEnabled}
          onChange={(value) => changeLockSetting(services, value)}
        />
      }
    />
  );
}
