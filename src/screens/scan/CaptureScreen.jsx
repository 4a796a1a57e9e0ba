import { useState } from 'react';
import { useStore } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import CameraAccessMessage from '../../components/capture/CameraAccessMessage';
import CaptureSession from '../../components/capture/CaptureSession';
import EarlyScanPrompt from '../../components/capture/EarlyScanPrompt';
import PhotoTipsPrompt from '../../components/capture/PhotoTipsPrompt';
import StaleScanPrompt from '../../components/capture/StaleScanPrompt';
import { useServices } from '../../context/ServicesContext';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { selectCapturePrompt } from '../../store/selectors/capturePrompt';

const PROMPTS = {
  staleScan: StaleScanPrompt,
  earlyScan: EarlyScanPrompt,
  photoTips: PhotoTipsPrompt,
};

/** Takes a new scan, resumes `scanId`, or retakes its `retakeZone`. */
export default function CaptureScreen({ route }) {
  const store = useStore();
  const { clock } = useServices();
  const access = useCameraAccess();
  const [scanId] = useState(() => route.params?.scanId ?? generateUuid());
  // Chosen once, so that no prompt interrupts a capture in progress.
  const [prompt, setPrompt] = useState(() =>
    selectCapturePrompt(store.getState(), scanId, clock.getNow()),
  );
  const canUseCamera = ['granted', 'undetermined'].includes(access.status);

  if (prompt && canUseCamera) {
    const Prompt = PROMPTS[prompt.type];
    return <Prompt {...prompt.details} onContinue={() => setPrompt(null)} />;
  }
  if (access.status !== 'granted') {
    return <CameraAccessMessage access={access} />;
  }
  return (
    <CaptureSession
      scanId={scanId}
      retakeZone={route.params?.retakeZone}
      lenses={access.lenses}
    />
  );
}
