import type { ReactElement } from 'react';

import { Notice } from '../../components';

export function CheckLimitsNotice(): ReactElement {
  return (
    <Notice
      title="What this check can show"
      message="It detects damage and changes made outside the app. Only an earlier check code reveals a change log that was rewritten to match. It can’t prove when something was written."
    />
  );
}
