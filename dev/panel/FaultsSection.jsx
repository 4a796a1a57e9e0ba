import { controls } from '../preview/stores';
import { useSharedStore } from '../preview/useSharedStore';

const FAULT_LABELS = {
  'stateStorage.getMany': 'Reading state',
  'stateStorage.setMany': 'Writing state',
  'cameraView.capturePhoto': 'Capture',
  'imageResizer.saveJpeg': 'Saving a photo',
  'pdf.savePdf': 'PDF',
  'sharing.shareFile': 'Sharing',
};

/** Makes a service call reject. */
export default function FaultsSection() {
  const { failingCalls } = useSharedStore(controls);

  function setFailing(callName, isFailing) {
    const otherCalls = failingCalls.filter(name => name !== callName);
    controls.setState({
      failingCalls: isFailing ? [...otherCalls, callName] : otherCalls,
    });
  }

  return (
    <section>
      <h2>Failures</h2>
      <div className="checkboxes">
        {Object.entries(FAULT_LABELS).map(([callName, label]) => (
          <label key={callName}>
            <input
              type="checkbox"
              checked={failingCalls.includes(callName)}
              onChange={event => setFailing(callName, event.target.checked)}
            />
            {label}
          </label>
        ))}
      </div>
    </section>
  );
}
