import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressButton } from '../../../test/interactions';
import AppProviders from '../../components/launch/AppProviders';
import AndroidDateTimePicker from '../DateTimePicker.android';
import IosDateTimePicker from '../DateTimePicker.ios';

jest.mock('../../hooks/useBackButton');
jest.mock('../../utils/logError');
jest.useFakeTimers();

const INITIAL_VALUE = new Date(2027, 0, 8, 9, 0);
const SELECTED_VALUE = new Date(2027, 0, 8, 7, 30);

async function renderPicker(Picker) {
  const services = createFakeServices();
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  const createPicker = () => (
    <AppProviders services={services}>
      <Picker
        mode="time"
        title="Reminder time"
        value={new Date(INITIAL_VALUE)}
        {...handlers}
      />
    </AppProviders>
  );
  await renderAsync(createPicker());
  return { ...handlers, rerender: () => screen.rerenderAsync(createPicker()) };
}

describe('on iOS', () => {
  function turnWheels(date) {
    const [nativeView] = screen.UNSAFE_getByType(NativeDateTimePicker).children;
    fireEvent(nativeView, 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  }

  test('confirms the selected value on Done', async () => {
    const { onConfirm } = await renderPicker(IosDateTimePicker);

    turnWheels(SELECTED_VALUE);
    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
  });

  test('confirms nothing when dismissed', async () => {
    const { onConfirm, onDismiss } = await renderPicker(IosDateTimePicker);

    turnWheels(SELECTED_VALUE);
    await pressButton('Dismiss');

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    DateTimePickerAndroid.open = jest.fn();
    DateTimePickerAndroid.dismiss = jest.fn();
  });

  test("confirms the dialog's value", async () => {
    const { onConfirm } = await renderPicker(AndroidDateTimePicker);

    getDialog().onValueChange({ nativeEvent: {} }, SELECTED_VALUE);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
  });

  test('does not reopen the dialog on a render', async () => {
    const { rerender } = await renderPicker(AndroidDateTimePicker);

    await rerender();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', async () => {
    await renderPicker(AndroidDateTimePicker);

    await screen.unmountAsync();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });

  test('reports a dialog that fails to open as dismissed', async () => {
    const { onDismiss } = await renderPicker(AndroidDateTimePicker);

    getDialog().onError(new Error('No activity'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
