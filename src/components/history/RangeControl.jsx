import SegmentedControl from '../common/SegmentedControl';

const RANGE_OPTIONS = [
  { value: '3m', label: '3 months' },
  { value: '6m', label: '6 months' },
  { value: '1y', label: 'Year' },
  { value: 'all', label: 'All' },
];

/** Chooses the period of Progress or of a report. */
export default function RangeControl({ range, onChange }) {
  return (
    <SegmentedControl
      label="Period"
      options={RANGE_OPTIONS}
      value={range}
      onChange={onChange}
    />
  );
}
