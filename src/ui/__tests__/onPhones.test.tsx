import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Platform } from 'react-native';

import { setZone } from '@/testing/reminders/zone';

import { Banner } from '../Banner';
import { TimeField } from '../DateField';
import { FieldNote } from '../Field';
import { Progress } from '../Progress';

const mockCalendar = { uses24hourClock: true };
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageTag: 'en-US' }],
  useCalendars: () => [mockCalendar],
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('../Sheet', () => ({
  Sheet: ({ children, footer }) => (
    <>
      {children}
      {footer}
    </>
  ),
}));

afterEach(() => setZone());

test.each([
  [true, /^0?0:30$/],
  [false, /^12:30\sAM$/],
])('a time is shown by the 24-hour switch (%s)', (uses24hourClock, shown) => {
  mockCalendar.uses24hourClock = uses24hourClock;
  render(<TimeField label="Time" value="00:30" onChange={jest.fn()} />);
  expect(screen.getByText(shown)).toBeTruthy();
});

test('a time is picked apart from the zone, whose rules may have changed', async () => {
  setZone('Asia/Almaty');
  const onChange = jest.fn();
  render(<TimeField label="Time" value="09:00" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Time/ }));
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  const onWheel = { timeZone: picker.timeZoneName, timeStyle: 'short' };
  expect([picker.timeZoneName, picker.value.toLocaleTimeString('de', onWheel)]).toEqual([
    'UTC',
    '09:00',
  ]);

  await act(async () => picker.onValueChange({}, new Date(picker.value.getTime() + 90 * 60_000)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  expect(onChange).toHaveBeenCalledWith('10:30');
});

test('the screen stays awake for as long as a job shows its progress', async () => {
  render(<Progress label="Packing" share={0} />);
  await act(async () => screen.rerender(<Progress label="Packing" share={0.5} />));
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await act(async () => screen.unmount());
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(
    jest.mocked(activateKeepAwakeAsync).mock.calls,
  );
});

test('errors and banners are spoken once, and hints not at all', () => {
  const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  const form = (error) => (
    <>
      <Banner>{3} photos are missing</Banner>
      <FieldNote hint="Per piece" error={error} />
    </>
  );
  render(form(null));
  screen.rerender(form('Not a number'));
  screen.rerender(form('Not a number'));
  expect(speak.mock.calls.map(([words]) => words)).toEqual([
    '3 photos are missing',
    'Not a number',
  ]);
});
