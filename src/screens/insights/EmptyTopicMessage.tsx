import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { StatusMessage, type ButtonAction } from '../../components';
import type { FigureTopic } from '../../domain/figures/calculateFigures';

type EmptyTopicMessageProps = {
  topic: FigureTopic;
  /** Set while a date range is selected. */
  onClearRange?(): void;
};

export function EmptyTopicMessage({ topic, onClearRange }: EmptyTopicMessageProps): ReactElement {
  const { navigate } = useNavigation();
  if (onClearRange) {
    return (
      <StatusMessage
        icon="calendar-outline"
        title="Nothing in these dates"
        message="Try another topic or a wider range of dates."
        action={{ label: 'Show all dates', onPress: onClearRange }}
      />
    );
  }
  const prompts: Record<FigureTopic, { message: string; action: ButtonAction }> = {
    exchanges: {
      message: 'Log every exchange, also those on time, to see how often each parent is late.',
      action: { label: 'Log an exchange', onPress: () => navigate('EntryForm', { entryType: 'exchange' }) },
    },
    incidents: {
      message: 'Incidents that you log are counted here by date, severity and category.',
      action: { label: 'Log an incident', onPress: () => navigate('EntryForm', { entryType: 'incident' }) },
    },
    communications: {
      message: 'Log calls and messages to see response times, tone and red flags.',
      action: { label: 'Log a communication', onPress: () => navigate('EntryForm', { entryType: 'communication' }) },
    },
    schedule: {
      message: 'Set up the schedule and confirm days to compare planned and actual overnights.',
      action: { label: 'Set up schedule', onPress: () => navigate('PatternEditor') },
    },
    money: {
      message: 'Add shared expenses to see who paid for what, and what is still owed.',
      action: { label: 'Add an expense', onPress: () => navigate('ExpenseForm') },
    },
  };
  return <StatusMessage icon="bar-chart-outline" title="Nothing to count yet" {...prompts[topic]} />;
}
