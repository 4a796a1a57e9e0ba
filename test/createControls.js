import { createBillingControls } from '../dev/billing/createBillingControls';

/** An in-memory equivalent of the preview's `controls` and `activity` stores. */
export const createControls = createBillingControls;
