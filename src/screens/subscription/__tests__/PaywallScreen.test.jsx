import { fireEvent, screen } from '@testing-library/react-native';
import { createScan, createState } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  getButton,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { selectAccess } from '../../../store/selectors/access';

const START_TRIAL = 'Start 3-day free trial';

function renderPaywall(controls) {
  const services = createFakeServices();
  services.billing.controls.setState(controls);
  return renderScreen('Paywall', {
    services,
    state: createState({ scans: [createScan()] }),
  });
}

describe('the offer', () => {
  test('shows the price from the store', async () => {
    await renderPaywall();

    expect(screen.getByText('$6.99 a month')).toBeOnTheScreen();
  });

  test('dates the first payment after the trial', async () => {
    await renderPaywall();

    expect(
      screen.getByText('11 January First payment, unless you cancel'),
    ).toBeOnTheScreen();
  });

  test('shows the next scan date', async () => {
    await renderPaywall();

    expect(
      screen.getByText('15 January Your next scan is due'),
    ).toBeOnTheScreen();
  });

  test('has no trial for a former subscriber', async () => {
    await renderPaywall({ entitlement: 'expired' });

    expect(getButton('Subscribe')).toBeEnabled();
    expect(screen.queryByText('3 days free')).toBeNull();
  });

  test('loads on a retry after the store was unreachable', async () => {
    const { services } = await renderPaywall({ billingOutcome: 'unreachable' });
    services.billing.controls.setState({ billingOutcome: 'success' });

    await pressButton('Try again');

    expect(screen.getByText('$6.99 a month')).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'Cancelling and refunds'],
    ['Privacy', 'Deleting your data'],
  ])('links to %s', async (name, expectedText) => {
    await renderPaywall();

    await pressControl('link', name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test.each([
    ['success', true, 'Welcome to Whorl Plus'],
    ['cancel', false, START_TRIAL],
    ['pending', false, 'Waiting for approval'],
    ['failure', false, /Your purchase didn’t go through/],
  ])(
    'that ends in %s leaves hasPlus %s',
    async (billingOutcome, expectedHasPlus, expectedText) => {
      const { store } = await renderPaywall({ billingOutcome });

      await pressButton(START_TRIAL);

      expect(selectAccess(store.getState()).hasPlus).toBe(expectedHasPlus);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('cannot be started twice', async () => {
    const { services } = await renderPaywall();
    jest
      .spyOn(services.billing, 'purchase')
      .mockReturnValue(new Promise(() => {}));

    fireEvent.press(getButton(START_TRIAL));

    expect(getButton(START_TRIAL)).toBeDisabled();
  });
});

describe('a restore', () => {
  test('unlocks an active subscription', async () => {
    const { store } = await renderPaywall({ entitlement: 'paid' });

    await pressButton('Restore purchases');

    expect(selectAccess(store.getState()).hasPlus).toBe(true);
  });

  test('says when the store account has no subscription', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
  });

  test('says when the store is unreachable', async () => {
    const { services } = await renderPaywall();
    services.billing.controls.setState({ billingOutcome: 'unreachable' });

    await pressButton('Restore purchases');

    expect(screen.getByText(/can’t reach the store/)).toBeOnTheScreen();
  });
});
