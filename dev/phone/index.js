// The phone app with the fake billing, for a device without store products.
import { registerApp } from '../../src/registerApp';
import { createNativeServices } from '../../src/services/createNativeServices';
import { createFakeBilling } from '../billing/createFakeBilling';

const services = createNativeServices();

registerApp({
  ...services,
  billing: createFakeBilling({ clock: services.clock }),
});
