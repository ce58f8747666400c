import type { ReactElement } from 'react';

import { ListRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { getActualParent, type ScheduleDay } from '../../domain/schedule';
import { DAY_STATUS_LABELS } from '../../domain/schedule/dayRecord';
import { describePlannedParent } from '../../domain/schedule/describeDay';
import { getParentTile, STATUS_APPEARANCE } from '../schedule/scheduleAppearance';

export function FigureDayRow({ day, onPress }: { day: ScheduleDay; onPress(): void }): ReactElement | null {
  const { formatter, names, today } = useProfile();
  const { date, parent, status, record } = day;
  if (!parent) return null;
  const actualParent = getActualParent(day) ?? parent;
  const outcome = `With ${names[actualParent]}${actualParent === parent ? '' : `, not ${names[parent]}`}`;
  const isUpcoming = status === 'unconfirmed' && date >= today;
  return (
    <ListRow
      {...getParentTile(actualParent, names)}
      title={formatter.formatListDate(date, today)}
      subtitle={status === 'unconfirmed' ? describePlannedParent(parent, names) : outcome}
      pill={
        isUpcoming
          ? null
          : { label: record?.deviationType ?? DAY_STATUS_LABELS[status], tone: STATUS_APPEARANCE[status].tone }
      }
      onPress={onPress}
    />
  );
}
