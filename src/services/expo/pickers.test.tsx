import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type {
  AndroidNativeProps,
  DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PortalProvider } from '../../components/ui/Portal';
import { ToastProvider } from '../../components/ui/ToastProvider';
import { ThemeProvider } from '../../theme';
import { pickers } from './pickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DatePicker, TimePicker } = pickers;
const isAndroid = Platform.OS === 'android';
const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ThemeProvider scheme="dark">
        <ToastProvider>
          <PortalProvider>{children}</PortalProvider>
        </ToastProvider>
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
}

function renderDatePicker() {
  render(<DatePicker title="Date" value="2027-03-16" {...callbacks} />, { wrapper: Providers });
}

function getNativeProps(): AndroidNativeProps {
  if (isAndroid) return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  return screen.UNSAFE_root.find((node) => String(node.type) === 'DateTimePicker')
    .props as AndroidNativeProps;
}

function confirmSelection(selection: Date) {
  act(() => getNativeProps().onValueChange?.({} as DateTimePickerChangeEvent, selection));
  if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

function dismissPicker() {
  if (isAndroid) getNativeProps().onDismiss?.();
  else fireEvent.press(screen.getByRole('button', { name: 'Close' }));
}

beforeEach(() => jest.clearAllMocks());

test('the date picker confirms the selected date', () => {
  renderDatePicker();

  confirmSelection(new Date(2027, 2, 14, 12));

  expect(callbacks.onConfirm.mock.calls).toEqual([['2027-03-14']]);
  expect(callbacks.onDismiss).not.toHaveBeenCalled();
});

test('the time picker works in UTC, whatever the device time zone', () => {
  render(<TimePicker title="Time" value="16:00" {...callbacks} />, { wrapper: Providers });
  expect(getNativeProps().timeZoneName).toBe('UTC');

  confirmSelection(new Date('2001-01-01T02:30:00Z'));

  expect(callbacks.onConfirm.mock.calls).toEqual([['02:30']]);
});

test('a dismissal confirms nothing', () => {
  renderDatePicker();

  dismissPicker();

  expect(callbacks.onDismiss).toHaveBeenCalledTimes(1);
  expect(callbacks.onConfirm).not.toHaveBeenCalled();
});

test('the selection goes to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  renderDatePicker();

  screen.rerender(
    <DatePicker title="Date" value="2027-03-16" {...callbacks} onConfirm={onConfirm} />,
  );
  confirmSelection(new Date(2027, 2, 14, 12));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-14');
});

if (isAndroid) {
  test('a new render does not reopen the dialog', () => {
    renderDatePicker();

    screen.rerender(<DatePicker title="Date" value="2027-03-16" {...callbacks} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog without a callback', () => {
    renderDatePicker();

    screen.unmount();
    dismissPicker();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(callbacks.onDismiss).not.toHaveBeenCalled();
  });
} else {
  test('Done confirms an unchanged value', () => {
    renderDatePicker();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(callbacks.onConfirm).toHaveBeenCalledWith('2027-03-16');
  });

  test('the calendar follows the dark theme', () => {
    renderDatePicker();

    expect(getNativeProps()).toMatchObject({ display: 'inline', themeVariant: 'dark' });
  });
}
