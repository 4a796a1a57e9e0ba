import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  createScan,
  createState,
  createZoneResult,
} from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { LAST_WEEK } from '../../../../test/scanFactories';
import { mapZones } from '../../../domain/zones';

jest.mock('../../../utils/logError');

const COVERAGE_MAP = {
  boundingBox: { x: 0, y: 0, width: 1, height: 1 },
  columnCount: 2,
  rowCount: 2,
  coverage: [20, 40, 60, 80],
  zoneWeights: [100, 100, 100, 0],
};

/** Opens the crown photo of a scan whose other coverage map files are missing. */
async function renderViewer({ hasPlus = true } = {}) {
  const services = createFakeServices();
  await services.files.writeText(
    'coverage/crown.json',
    JSON.stringify(COVERAGE_MAP),
  );
  const results = mapZones(zone =>
    createZoneResult({ coverageMapPath: `coverage/${zone}.json` }),
  );
  const scans = [
    createScan({ localDate: LAST_WEEK }),
    createScan({ id: 'latest', results }),
  ];
  await renderScreen('PhotoViewer', {
    params: { scanId: 'latest', zone: 'crown' },
    state: createState({ hasPlus, scans }),
    services,
  });
}

test('opens with the photo alone', async () => {
  await renderViewer();

  expect(screen.getByLabelText('Crown photo')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Map of/)).toBeNull();
});

test('draws the coverage map when its switch is on', async () => {
  await renderViewer();

  await fireEventAsync.press(screen.getByRole('switch'));

  expect(screen.getByLabelText(/^Map of/)).toBeOnTheScreen();
});

test('says when a zone’s coverage map cannot be read', async () => {
  await renderViewer();

  await pressControl('radio', 'Temples');

  expect(screen.getByText('There is no map for this photo')).toBeOnTheScreen();
});

test('hides the photos of a locked scan', async () => {
  await renderViewer({ hasPlus: false });

  expect(screen.queryByLabelText('Crown photo')).toBeNull();
});
