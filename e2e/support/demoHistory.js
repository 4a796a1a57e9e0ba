import { createDemoHistory } from '../../dev/demo/createDemoHistory';
import { TODAY } from '../../test/factories';
import { getLocalFileUrl } from './stateFiles';

/** The `state` and `fileUrls` options of `phone.openApp`. The latest scan is a week before `today`. */
export function createDemoOptions(today = TODAY) {
  return createDemoHistory(today, fileName =>
    getLocalFileUrl(`dev/demo/photos/${fileName}`),
  );
}
