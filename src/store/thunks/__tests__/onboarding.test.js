import { setUpStore } from '../../../../test/launchStore';
import { selectSettings } from '../../slices/settingsSlice';
import { acceptDisclaimer } from '../onboarding';

const NEW_DEVICE = { disclaimerAcceptedAt: null, isOnboarded: false };

async function getStateAfterAcceptance(options) {
  const { store } = await setUpStore({
    settings: { scanWeekday: 2 },
    ...options,
  });
  store.dispatch(acceptDisclaimer());
  return store.getState();
}

test('records when the disclaimer was accepted', async () => {
  const state = await getStateAfterAcceptance({ device: NEW_DEVICE });

  expect(state.device.disclaimerAcceptedAt).toBe('2027-01-08T15:00:00.000Z');
});

test('defaults the scan weekday to the current weekday', async () => {
  const state = await getStateAfterAcceptance({ device: NEW_DEVICE });

  expect(selectSettings(state).scanWeekday).toBe(5);
});

test('keeps the chosen weekday on a second acceptance', async () => {
  const state = await getStateAfterAcceptance({
    device: { isOnboarded: false },
  });

  expect(selectSettings(state).scanWeekday).toBe(2);
});
