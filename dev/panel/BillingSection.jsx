import ControlField from './ControlField';

const ENTITLEMENTS = Object.entries({
  free: 'Free',
  trial: 'Trial',
  paid: 'Paid',
  expired: 'Expired',
});
const OUTCOMES = Object.entries({
  success: 'Success',
  cancel: 'Cancel',
  pending: 'Pending',
  failure: 'Failure',
  unreachable: 'Unreachable',
});
const TRIAL_OPTIONS = [
  [true, 'Eligible'],
  [false, 'Not eligible'],
];

/** What the fake app store answers. */
export default function BillingSection() {
  return (
    <section>
      <h2>Whorl Plus</h2>
      <ControlField
        name="entitlement"
        label="Entitlement"
        options={ENTITLEMENTS}
      />
      <ControlField
        name="billingOutcome"
        label="Billing outcome"
        options={OUTCOMES}
      />
      <ControlField
        name="hasTrial"
        label="Free trial"
        options={TRIAL_OPTIONS}
      />
    </section>
  );
}
