import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { enterText, getButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';

// Jest resolves the iOS file, which ignores its listeners.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);
jest.replaceProperty(Platform, 'OS', 'android');

const pressBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('returns from another tab to Home', async () => {
  const { getRouteName } = await renderScreen('Routine');

  await pressBack();

  expect(getRouteName()).toBe('Home');
});

test('closes the paywall', async () => {
  const { getRouteName } = await renderScreen('Paywall');

  await pressBack();

  expect(getRouteName()).toBe('Home');
});

describe('on a form with typed text', () => {
  async function renderEditedForm() {
    const result = await renderScreen('TreatmentForm');
    await enterText('Name', 'Foam');
    return result;
  }

  test('asks before discarding the text', async () => {
    await renderEditedForm();

    await pressBack();

    expect(getButton('Discard')).toBeOnTheScreen();
  });

  test('closes only the dialog on a second press', async () => {
    await renderEditedForm();
    await pressBack();

    await pressBack();

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Foam');
  });
});
