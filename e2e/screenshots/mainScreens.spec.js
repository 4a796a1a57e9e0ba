import { captureScreen } from '../support/captureScreen';
import { createDemoOptions } from '../support/demoHistory';
import { test } from '../support/fixtures';
import { visitMainScreens } from '../support/mainScreens';

test('main screens with a 40-character treatment name', async ({
  page,
  phone,
}) => {
  test.slow();
  const options = structuredClone(createDemoOptions());
  const [treatment] = Object.values(options.state.treatments.entities);
  treatment.name = 'Minoxidil 5% foam and tretinoin at night';
  await phone.openApp(options);

  await visitMainScreens(page, name => captureScreen(page, `main-${name}`));
});
