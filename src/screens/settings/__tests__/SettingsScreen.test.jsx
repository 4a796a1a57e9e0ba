import { screen } from '@testing-library/react-native';
import { createState } from '../../../../test/factories';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';

const renderSettings = options =>
  renderScreen('Settings', { state: createState(options) });

describe('the subscription', () => {
  const expiresAt = '2027-01-11T15:00:00.000Z';

  test.each([
    ['Free plan', {}],
    [
      'First payment on 11 January, unless you cancel.',
      { pro: true, inTrial: true, expiresAt },
    ],
    ['Active. This period runs until 11 January.', { pro: true, expiresAt }],
    ['Your subscription is active.', { pro: true }],
    ['Whorl Plus has ended', { hasSubscribed: true }],
    ['Whorl Plus is paused', { pro: true, isCacheExpired: true }],
  ])('is described as "%s"', async (expectedText, entitlement) => {
    await renderSettings({ entitlement });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is offered to a free user on the paywall', async () => {
    const { getRouteName } = await renderSettings();

    await pressButton('See Whorl Plus');

    expect(getRouteName()).toBe('Paywall');
  });

  test('is managed in the store', async () => {
    const { services } = await renderSettings({ hasPlus: true });
    jest.spyOn(services.billing, 'openSubscriptionSettings');

    await pressButton('Manage subscription');

    expect(services.billing.openSubscriptionSettings).toHaveBeenCalled();
  });
});

describe('the notification banner', () => {
  test('opens system settings after a denial', async () => {
    const { services } = await renderSettings({
      session: { notificationPermission: 'denied' },
    });

    await pressButton('Open phone settings');

    expect(services.systemSettings.open).toHaveBeenCalled();
  });

  test('disappears once the permission is granted', async () => {
    await renderSettings({
      session: { notificationPermission: 'undetermined' },
    });

    await pressButton('Allow notifications');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

test.each([
  ['How scores work', /not been validated against clinical measurements/],
  ['Disclaimer', 'Whorl is not a medical device'],
  ['Privacy', /never sold, used for advertising or used for training/],
  ['Terms', /renews each month unless you cancel/],
])('opens the page "%s"', async (title, expectedText) => {
  await renderSettings();

  await pressButton(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Import earlier photos', 'Paywall'],
  ['Report for your doctor', 'Paywall'],
  ['Back up my history', 'Backup'],
  ['Restore a backup', 'Restore'],
  ['Erase all my data', 'Erase'],
])('"%s" opens %s for a free user', async (title, expectedRouteName) => {
  const { getRouteName } = await renderSettings();

  await pressButton(new RegExp(title));

  expect(getRouteName()).toBe(expectedRouteName);
});

test('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByText('Whorl 1.0.0')).toBeOnTheScreen();
});
