import { ZONE_LABELS } from '../../content/labels';
import { ZONES } from '../../domain/zones';
import SegmentedControl from '../common/SegmentedControl';

const ZONE_OPTIONS = ZONES.map(zone => ({
  value: zone,
  label: ZONE_LABELS[zone],
}));

/** Chooses one zone. */
export default function ZoneControl({ label = 'Zone', zone, onChange }) {
  return (
    <SegmentedControl
      label={label}
      options={ZONE_OPTIONS}
      value={zone}
      onChange={onChange}
    />
  );
}
