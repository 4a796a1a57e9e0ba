import { ZONES } from '../../src/domain/zones';
import { chooseFiles } from '../preview/browserFiles';
import { controls } from '../preview/stores';
import { useSharedStore } from '../preview/useSharedStore';
import ControlField from './ControlField';

const SOURCES = Object.entries({
  sparse: 'Sparse',
  medium: 'Medium',
  dense: 'Dense',
  webcam: 'Webcam',
  none: 'None',
});

function setPhotoUrl(zone, url) {
  const { cameraPhotoUrls } = controls.getState();
  controls.setState({ cameraPhotoUrls: { ...cameraPhotoUrls, [zone]: url } });
}

async function choosePhoto(zone) {
  const [file] = await chooseFiles({ accept: 'image/*', multiple: false });
  if (file) {
    setPhotoUrl(zone, URL.createObjectURL(file));
  }
}

/** What the camera stand-in shows. */
export default function CameraSection() {
  const { cameraPhotoUrls } = useSharedStore(controls);

  return (
    <section>
      <h2>Camera</h2>
      <ControlField
        name="cameraSource"
        label="Rendered head or device"
        options={SOURCES}
      />
      <div className="field">
        <span>Or a photo file for a zone</span>
        <div className="row">
          {ZONES.map(zone =>
            cameraPhotoUrls[zone] ? (
              <button
                key={zone}
                aria-label={`Remove the ${zone} photo`}
                onClick={() => setPhotoUrl(zone, null)}
              >
                <img src={cameraPhotoUrls[zone]} alt="" /> Remove
              </button>
            ) : (
              <button
                key={zone}
                className="capitalized"
                onClick={() => choosePhoto(zone)}
              >
                {zone}…
              </button>
            ),
          )}
        </div>
      </div>
    </section>
  );
}
