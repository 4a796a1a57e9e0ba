import { screen } from '@testing-library/react-native';
import {
  enterText,
  getButton,
  pressButton,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';

const typeConfirmation = text => enterText('Type ERASE to confirm', text);

const getEraseButton = () => getButton('Erase everything');

async function confirmErase({ isReachable }) {
  const context = await renderScreen('Erase');
  context.services.server.isReachable = isReachable;
  await typeConfirmation('ERASE');
  await pressButton('Erase everything');
  return context;
}

test.each(['ERAS', 'erase'])('does not accept "%s"', async text => {
  await renderScreen('Erase');

  await typeConfirmation(text);

  expect(getEraseButton()).toBeDisabled();
});

test('accepts the space that a keyboard adds after a word', async () => {
  await renderScreen('Erase');

  await typeConfirmation('ERASE ');

  expect(getEraseButton()).toBeEnabled();
});

test('says that erasing does not cancel a subscription', async () => {
  await renderScreen('Erase');

  expect(screen.getByText(/doesn’t cancel a subscription/)).toBeOnTheScreen();
});

test('returns to onboarding after an erase', async () => {
  const { getRouteName } = await confirmErase({ isReachable: true });

  expect(getRouteName()).toBe('Onboarding');
});

describe('when the server is unreachable', () => {
  test('says that the data is not erased', async () => {
    await confirmErase({ isReachable: false });

    expect(screen.getByText('Your data isn’t erased yet')).toBeOnTheScreen();
  });

  test('finishes on a retry', async () => {
    const { services, getRouteName } = await confirmErase({
      isReachable: false,
    });
    services.server.isReachable = true;

    await pressButton('Try again');

    expect(getRouteName()).toBe('Onboarding');
  });

  test('returns to Home when the user stops the erase', async () => {
    const { getRouteName } = await confirmErase({ isReachable: false });

    await pressButton('Stop and keep my data');

    expect(getRouteName()).toBe('Home');
  });
});
