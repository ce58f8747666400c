import type { ReactElement } from 'react';

import { ListRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { ScheduleDay } from '../../domain/schedule';
import { DAY_STATUS_LABELS } from '../../domain/schedule/dayRecord';
import { joinDetails } from '../../domain/text';
import { getParentTile, STATUS_APPEARANCE } from '../schedule/scheduleAppearance';

export function FigureDayRow({ day, onPress }: { day: ScheduleDay; onPress(): void }): ReactElement | null {
  const { formatter, names, today } = useProfile();
  const { date, parent, status, record } = day;
  if (!parent) return null;
  const actualParent = record?.actualParent ?? parent;
  const isUpcoming = status === 'unconfirmed' && date >= today;
  return (
    <ListRow
      {...getParentTile(actualParent, names)}
      title={formatter.formatListDate(date, today)}
      subtitle={joinDetails(
        `Planned with ${names[parent]}`,
        actualParent !== parent && `Actually with ${names[actualParent]}`,
      )}
      pill={
        isUpcoming
          ? null
          : { label: record?.deviationType ?? DAY_STATUS_LABELS[status], tone: STATUS_APPEARANCE[status].tone }
      }
      onPress={onPress}
    />
  );
}
