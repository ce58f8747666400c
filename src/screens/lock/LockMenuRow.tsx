import type { ReactElement } from 'react';

import { PlainRow } from '../../components';

export function LockMenuRow(): ReactElement {
  return <PlainRow icon="lock-closed" tone="brand" title="App lock" />;
}
