import { AppState, Platform } from 'react-native';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { PickerBox } from '../../src/components/inputs/PickerBox';

const CHOICES = [
  { value: 60, label: '1 hour' },
  { value: 120, label: '2 hours' },
];

test('reports the selected choice, and unmounts the native picker when the app leaves the foreground', async () => {
  const onChange = jest.fn();
  render(<PickerBox label="Reminder" choices={CHOICES} value={60} onChange={onChange} />);

  if (Platform.OS === 'ios') {
    expect(screen.queryByLabelText('Reminder')).toBeNull();
    fireEvent.press(await screen.findByRole('button', { name: 'Reminder, 1 hour' }));
    fireEvent(screen.getByLabelText('Reminder'), 'change', { nativeEvent: { newValue: '120', newIndex: 1 } });
  } else {
    fireEvent(await screen.findByLabelText('Reminder'), 'select', { nativeEvent: { position: 1 } });
  }
  expect(onChange.mock.calls).toEqual([[120]]);

  const picker = screen.getByLabelText('Reminder');
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background'));
  expect(screen.queryByLabelText('Reminder') === picker).toBe(false);
});
