import { useRef, useState } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { darkColors, lightColors } from '../../src/theme/colors';
import { createColorVariables } from '../components/createColorVariables';
import ActivitySection from './ActivitySection';
import BillingSection from './BillingSection';
import CameraSection from './CameraSection';
import DataSection from './DataSection';
import FaultsSection from './FaultsSection';
import PermissionsSection from './PermissionsSection';
import PhoneSection from './PhoneSection';
import { SCREEN_SIZES } from './screenSizes';
import ServerSection from './ServerSection';
import './panel.css';

const COLORS = { light: lightColors, dark: darkColors };
// The bezel and the page margin, above and below.
const PHONE_MARGIN = 64;

/** The app in a phone frame, beside the control panel. */
export default function PreviewPage() {
  const frameRef = useRef(null);
  const [display, setDisplay] = useState({
    colorScheme: Appearance.getColorScheme(),
    size: SCREEN_SIZES.medium,
  });
  const { colorScheme, size } = display;
  const scale = Math.min(
    1,
    useWindowDimensions().height / (size.height + PHONE_MARGIN),
  );

  const getAppWindow = () => frameRef.current.contentWindow;
  const pressReminder = kind =>
    getAppWindow().whorlPreview.services.reminders.pressReminder(kind);

  return (
    // The frame's `prefers-color-scheme` follows the inherited `color-scheme`.
    <div
      className="preview-page"
      style={{ ...createColorVariables(COLORS[colorScheme]), colorScheme }}
    >
      <div className="phone" style={{ scale }}>
        <iframe
          ref={frameRef}
          title="Whorl"
          src="/?systemBars"
          allow="camera"
          {...size}
        />
      </div>
      <aside className="panel" aria-label="Preview controls">
        <header>
          <h1>Whorl preview</h1>
          <p>
            The phone app in a browser. These controls stand in for the phone
            and its app store.
          </p>
        </header>
        <div className="panel-sections">
          <DataSection onRestart={() => getAppWindow().location.reload()} />
          <PhoneSection display={display} onDisplayChange={setDisplay} />
          <CameraSection />
          <FaultsSection />
          <BillingSection />
          <PermissionsSection />
          {import.meta.env.MODE === 'stand-in' && <ServerSection />}
          <ActivitySection onReminderPress={pressReminder} />
        </div>
      </aside>
    </div>
  );
}
