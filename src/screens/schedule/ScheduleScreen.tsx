import type { ReactElement } from 'react';

import { Screen } from '../../components';

export function ScheduleScreen(): ReactElement {
  return <Screen title="Schedule">{null}</Screen>;
}
