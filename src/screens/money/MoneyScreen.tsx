import type { ReactElement } from 'react';

import { Screen } from '../../components';

export function MoneyScreen(): ReactElement {
  return <Screen title="Money">{null}</Screen>;
}
