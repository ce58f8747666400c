import { AppState, Platform, Text } from 'react-native';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ExpoDateTimeInput } from '../../src/platform/expo/ExpoDateTimeInput';

function openPicker(mode, value) {
  const onChange = jest.fn();
  jest.clearAllMocks();
  render(
    <ExpoDateTimeInput mode={mode} value={value} onChange={onChange} label="When" uses24HourClock appearance={{}}>
      <Text>Value</Text>
    </ExpoDateTimeInput>,
  );
  fireEvent.press(screen.getByLabelText('When'));
  return onChange;
}

function getPickerProps() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
}

test.each([
  {
    mode: 'date',
    value: '2027-03-13',
    initialIso: '2027-03-13T12:00',
    androidModes: ['date'],
    expectedValue: '2027-03-14',
  },
  { mode: 'time', value: '23:50', initialIso: '2000-01-01T23:50', androidModes: ['time'], expectedValue: '02:30' },
  {
    mode: 'datetime',
    value: '2027-03-13T23:50',
    initialIso: '2027-03-13T23:50',
    androidModes: ['date', 'time'],
    expectedValue: '2027-03-14T02:30',
  },
])(
  'mode $mode exchanges wall-clock digits with a picker fixed to UTC',
  ({ mode, value, initialIso, androidModes, expectedValue }) => {
    const onChange = openPicker(mode, value);
    expect(getPickerProps().value).toEqual(new Date(`${initialIso}Z`));

    for (const expectedMode of Platform.OS === 'android' ? androidModes : [mode]) {
      expect(onChange).not.toHaveBeenCalled();
      expect(getPickerProps()).toMatchObject({ mode: expectedMode, timeZoneName: 'UTC' });
      act(() => getPickerProps().onValueChange({}, new Date('2027-03-14T02:30:45Z')));
    }
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  },
);

test('an open picker closes without a change when the app leaves the foreground', () => {
  const onChange = openPicker('date', '2027-03-13');
  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(screen.queryByText('Done')).toBeNull();
  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual(Platform.OS === 'android' ? [['date']] : []);
  expect(onChange).not.toHaveBeenCalled();
});
