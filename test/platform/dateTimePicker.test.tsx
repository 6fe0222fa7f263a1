import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDateTimePicker } from '@/platform/dateTimePicker';

import { DeviceClock } from '../../modules/device-clock';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const dateTimePicker = createDateTimePicker(jest.fn());
const { Picker } = dateTimePicker;
const isIos = Platform.OS === 'ios';

function renderPicker(overrides) {
  const props = {
    mode: 'date',
    value: '2025-03-01',
    language: 'ar',
    digitSet: 'arabicIndic',
    monthNameSet: 'gulfEgypt',
    colorScheme: 'light',
    is24Hour: false,
    accessibilityLabel: 'Date',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  return { props, ...render(<Picker {...props} />) };
}

function getNativeProps() {
  return (isIos ? NativePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

function setUtcOffsetHours(hours) {
  DeviceClock.getUtcOffsetSeconds.mockReturnValue(hours * 3600);
}

beforeEach(() => {
  jest.clearAllMocks();
  setUtcOffsetHours(3);
});

test('is inline on iOS and a dialog on Android', () => {
  expect(dateTimePicker.presentation).toBe(isIos ? 'inline' : 'dialog');
});

test("opens on noon of the day in the device's zone", () => {
  setUtcOffsetHours(14);

  renderPicker({ value: '2025-03-01' });

  expect(getNativeProps().value).toEqual(new Date('2025-03-01T12:00+14:00'));
});

test('allows all of maxDay and nothing later', () => {
  renderPicker({ maxDay: '2025-03-05' });

  expect(getNativeProps().maximumDate).toEqual(new Date('2025-03-05T23:59+03:00'));
});

test("reports the day in the device's zone, not in the JavaScript engine's", () => {
  setUtcOffsetHours(14);
  const { props } = renderPicker();

  getNativeProps().onValueChange({}, new Date('2025-02-20T00:30+14:00'));

  expect(props.onChange.mock.calls).toEqual([['2025-02-20']]);
});

test.each(['00:00', '02:30', '23:59'])('returns the time %s unchanged', (time) => {
  setUtcOffsetHours(-3.5);
  const { props } = renderPicker({ mode: 'time', value: time });

  getNativeProps().onValueChange({}, getNativeProps().value);

  expect(props.onChange.mock.calls).toEqual([[time]]);
});

if (isIos) {
  test.each([
    [{}, 'ar@hours=h12;numbers=arab'],
    [{ digitSet: 'western', monthNameSet: 'morocco' }, 'ar_MA@hours=h12;numbers=latn'],
    [{ language: 'en', digitSet: 'western', is24Hour: true }, 'en@hours=h23;numbers=latn'],
  ])('the spinner with %j has the locale %s', (props, locale) => {
    renderPicker(props);

    expect(getNativeProps()).toMatchObject({ display: 'spinner', locale });
  });
} else {
  test('a render does not open the dialog again', () => {
    const { props, rerender } = renderPicker();

    rerender(<Picker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the dialog calls the latest onChange', () => {
    const { props, rerender } = renderPicker();
    const onChange = jest.fn();
    rerender(<Picker {...props} onChange={onChange} />);

    getNativeProps().onValueChange({}, new Date('2025-02-20T12:00+03:00'));

    expect(onChange).toHaveBeenCalledWith('2025-02-20');
  });

  test.each(['onDismiss', 'onError'])('%s of the dialog applies no value', (callbackName) => {
    const { props } = renderPicker();

    getNativeProps()[callbackName]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('unmounting closes the dialog without a callback', () => {
    const { props, unmount } = renderPicker({ mode: 'time', value: '21:00' });

    unmount();
    getNativeProps().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
}
