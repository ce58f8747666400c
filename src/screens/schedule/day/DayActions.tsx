import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { AppText, Button, ButtonRow, Column } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { useServices } from '../../../context/ServicesContext';
import { isConfirmable, type ScheduleDay } from '../../../domain/schedule';
import { markDayAsPlanned } from '../../../services/schedule';
import { requestConfirmation } from '../../../stores/dialogStore';
import { confirmDaysWithUndo } from './confirmDaysWithUndo';

type DayActionsProps = { day: ScheduleDay; onReassign(): void; onClose(): void };

export function DayActions({ day, onReassign, onClose }: DayActionsProps): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { today } = useProfile();
  const { date, parent, ruleParent, status, record } = day;

  async function confirmAsPlanned(): Promise<void> {
    if (status === 'unconfirmed') {
      await confirmDaysWithUndo(services, [date]);
    } else {
      const message = 'The day will be marked as planned. The deviation stays in the day’s history.';
      if (!(await requestConfirmation({ title: 'Replace the deviation?', message, confirmLabel: 'Replace' }))) return;
      await markDayAsPlanned(services, date);
    }
    onClose();
  }

  function openDeviationForm(): void {
    onClose();
    navigation.navigate('DeviationForm', { date });
  }

  function openPatternEditor(): void {
    onClose();
    navigation.navigate('PatternEditor');
  }

  return (
    <Column gap="xs">
      {isConfirmable(day, today) ? (
        <ButtonRow>
          {status !== 'asPlanned' && (
            <Button
              variant={status === 'unconfirmed' ? 'primary' : 'secondary'}
              icon="checkmark"
              label="As planned"
              onPress={confirmAsPlanned}
            />
          )}
          <Button
            variant="secondary"
            icon={status === 'deviation' ? undefined : 'alert-circle-outline'}
            label={status === 'deviation' ? 'Edit deviation' : 'Deviation'}
            onPress={openDeviationForm}
          />
        </ButtonRow>
      ) : (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {parent ? 'You can confirm this day once it arrives.' : 'A day can be confirmed once a pattern covers it.'}
        </AppText>
      )}
      {ruleParent ? (
        <Button
          variant="link"
          label={record?.reassignedTo ? 'Remove reassignment' : 'Reassign this day'}
          onPress={onReassign}
        />
      ) : (
        <Button variant="link" label="Add a pattern" onPress={openPatternEditor} />
      )}
    </Column>
  );
}
