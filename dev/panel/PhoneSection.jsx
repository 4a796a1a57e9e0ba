import ControlField from './ControlField';
import DateField from './DateField';
import { SCREEN_SIZES } from './screenSizes';
import SegmentedControl from './SegmentedControl';

const NETWORK_OPTIONS = [
  [false, 'Online'],
  [true, 'Offline'],
];
const COLOR_SCHEMES = Object.entries({ light: 'Light', dark: 'Dark' });
const SIZE_OPTIONS = Object.values(SCREEN_SIZES).map(size => [
  size,
  `${size.width} × ${size.height}`,
]);

/** The phone's network, clock and display. */
export default function PhoneSection({ display, onDisplayChange }) {
  return (
    <section>
      <h2>Phone</h2>
      <ControlField
        name="isOffline"
        label="Network"
        options={NETWORK_OPTIONS}
      />
      <DateField />
      <SegmentedControl
        label="Appearance"
        options={COLOR_SCHEMES}
        value={display.colorScheme}
        onChange={colorScheme => onDisplayChange({ ...display, colorScheme })}
      />
      <SegmentedControl
        label="Screen"
        options={SIZE_OPTIONS}
        value={display.size}
        onChange={size => onDisplayChange({ ...display, size })}
      />
    </section>
  );
}
