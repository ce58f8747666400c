import type { ReactElement } from 'react';

import { AppText, Button, ButtonRow, DetailCard } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { useServices } from '../../../context/ServicesContext';
import { getOtherParent } from '../../../domain/people';
import type { Schedule, ScheduleDay } from '../../../domain/schedule';
import { previewReassignment } from '../../../domain/schedule/reassignment';
import { reassignDay } from '../../../services/schedule';
import { requestConfirmation } from '../../../stores/dialogStore';
import { getParentTile } from '../scheduleAppearance';
import { SheetRow } from './SheetRows';

type ReassignmentPreviewProps = { schedule: Schedule; day: ScheduleDay; onFinish(): void };

/** Shows the result of giving `day` to the other parent, or of removing its reassignment, and applies it. */
export function ReassignmentPreview({ schedule, day, onFinish }: ReassignmentPreviewProps): ReactElement {
  const services = useServices();
  const { formatter, names } = useProfile();
  const reassignedTo = day.parent && !day.record?.reassignedTo ? getOtherParent(day.parent) : null;
  const { parent, exchanges } = previewReassignment(schedule, day.date, reassignedTo);

  async function applyReassignment(): Promise<void> {
    const message =
      'Changing its parent clears the confirmation, which stays in the day’s history. You can then confirm it again.';
    const isApproved =
      day.status === 'unconfirmed' ||
      (await requestConfirmation({ title: 'This day is already confirmed', message, confirmLabel: 'Change it' }));
    if (!isApproved) return;
    await reassignDay(services, day.date, reassignedTo);
    onFinish();
  }

  return (
    <>
      <SheetRow
        {...getParentTile(parent, names)}
        title={`${reassignedTo ? 'Reassign to' : 'Back to'} ${parent ? names[parent] : 'unassigned'}`}
        subtitle={reassignedTo ? 'Changes the plan for this night only' : 'The day follows your rules again'}
      />
      <DetailCard title="Exchanges after this change">
        {exchanges.map(({ date, time, toParent }) => (
          <AppText
            key={date + time}
          >{`${formatter.formatDate(date, 'weekdayMonthDay')} at ${formatter.formatTime(time)}, to ${names[toParent]}`}</AppText>
        ))}
        {exchanges.length === 0 && <AppText>None on this day or the next</AppText>}
      </DetailCard>
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onFinish} />
        <Button label={reassignedTo ? 'Reassign' : 'Remove'} onPress={applyReassignment} />
      </ButtonRow>
    </>
  );
}
