import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import StandInDateTimePicker from '../../../dev/components/DateTimePicker';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressButton } from '../../../test/interactions';
import AppProviders from '../../components/launch/AppProviders';
import AndroidDateTimePicker from '../DateTimePicker.android';
import IosDateTimePicker from '../DateTimePicker.ios';

jest.mock('../../../dev/components/dateTimePicker.css', () => ({}));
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
  // The stand-in's wheels set `scrollTop` on their DOM nodes.
  await renderAsync(createPicker(), { createNodeMock: () => ({}) });
  return { ...handlers, rerender: () => screen.rerenderAsync(createPicker()) };
}

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

function fireDomEvent(props, ...eventArguments) {
  fireEvent(screen.UNSAFE_getByProps(props), ...eventArguments);
}

const IOS_ADAPTER = {
  Picker: IosDateTimePicker,
  async confirmValue(date) {
    const [nativeView] = screen.UNSAFE_getByType(NativeDateTimePicker).children;
    fireEvent(nativeView, 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
    await pressButton('Done');
  },
  dismissPicker: () => pressButton('Dismiss'),
};

const ANDROID_ADAPTER = {
  Picker: AndroidDateTimePicker,
  confirmValue: date => getDialog().onValueChange({ nativeEvent: {} }, date),
  dismissPicker: () => getDialog().onDismiss(),
};

const STAND_IN = {
  Picker: StandInDateTimePicker,
  confirmValue(date) {
    fireDomEvent({ label: 'Hour' }, 'change', date.getHours());
    fireDomEvent({ label: 'Minute' }, 'change', date.getMinutes());
    fireDomEvent({ children: 'Done' }, 'click');
  },
  dismissPicker: () => fireDomEvent({ children: 'Cancel' }, 'click'),
};

beforeEach(() => {
  DateTimePickerAndroid.open = jest.fn();
  DateTimePickerAndroid.dismiss = jest.fn();
});

describe.each([
  ['iOS adapter', IOS_ADAPTER],
  ['Android adapter', ANDROID_ADAPTER],
  ['stand-in', STAND_IN],
])('DateTimePicker contract: %s', (_name, driver) => {
  test('confirms the selected value once', async () => {
    const { onConfirm } = await renderPicker(driver.Picker);

    await driver.confirmValue(SELECTED_VALUE);

    expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
  });

  test('confirms nothing when dismissed', async () => {
    const { onConfirm, onDismiss } = await renderPicker(driver.Picker);

    await driver.dismissPicker();

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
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
