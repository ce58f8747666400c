import type { ReactElement } from 'react';

import { Notice } from '../Notice';

const DEFAULT_MESSAGE = 'State facts, give times, quote exact words, and leave out opinions.';

export function WritingTip({ message = DEFAULT_MESSAGE }: { message?: string }): ReactElement {
  return <Notice icon="bulb" title="Writing tip" message={message} />;
}
