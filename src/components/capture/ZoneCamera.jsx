import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useShutter } from '../../hooks/useShutter';
import { selectOverlayPhoto } from '../../store/selectors/scans';
import { selectSettings } from '../../store/slices/settingsSlice';
import { spacing } from '../../theme';
import { logError } from '../../utils/logError';
import CameraFailure from './CameraFailure';
import OverlayControls, { DEFAULT_OVERLAY_PERCENT } from './OverlayControls';
import OverlayPhoto from './OverlayPhoto';
import PoseInstruction from './PoseInstruction';
import ReviewControls from './ReviewControls';
import ShutterControls from './ShutterControls';
import Viewfinder from './Viewfinder';

/** The camera, overlay and controls for one zone. `draftPhoto` comes from `useDraftPhoto`. */
export default function ZoneCamera({
  scanId,
  zone,
  lenses,
  draftPhoto,
  isPaused,
}) {
  const { CameraView } = useServices();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const settings = useSelector(selectSettings).capture[zone];
  const overlayPhoto = useSelector(state =>
    selectOverlayPhoto(state, zone, scanId),
  );
  const overlayOpacity = useSharedValue(DEFAULT_OVERLAY_PERCENT / 100);
  const [cameraStatus, setCameraStatus] = useState('starting');

  const { draft, status, captureDraft, acceptDraft, clearDraft } = draftPhoto;
  const lens = lenses.includes(settings.lens) ? settings.lens : lenses[0];
  const isLive = isActive && !isPaused && cameraStatus === 'ready';
  const canCapture = isLive && !draft && status !== 'capturing';
  const { cameraRef, remainingSeconds, pressShutter } = useShutter({
    isEnabled: canCapture,
    timerSeconds: settings.timerSeconds,
    onCapture: cameraView => captureDraft(cameraView, zone),
  });

  function handleCameraError(error) {
    logError('The camera session failed', error);
    setCameraStatus('failed');
  }

  if (cameraStatus === 'failed' && !draft) {
    return <CameraFailure onRetry={() => setCameraStatus('starting')} />;
  }
  return (
    <>
      <Viewfinder
        zone={zone}
        draft={draft}
        status={status}
        remainingSeconds={remainingSeconds}
        overlay={
          overlayPhoto && (
            <OverlayPhoto
              photo={overlayPhoto}
              zone={zone}
              opacity={overlayOpacity}
            />
          )
        }
        onPress={pressShutter}
      >
        <CameraView
          ref={cameraRef}
          lens={lens}
          zone={zone}
          isActive={isActive}
          onReady={() => setCameraStatus('ready')}
          onError={handleCameraError}
        />
      </Viewfinder>
      {overlayPhoto ? (
        <OverlayControls
          onOpacityChange={opacity => overlayOpacity.set(opacity)}
        />
      ) : (
        <PoseInstruction zone={zone} onPress={pressShutter} />
      )}
      <View style={styles.controls}>
        {draft ? (
          <ReviewControls
            isSaving={status === 'saving' || status === 'finished'}
            onRetake={clearDraft}
            onAccept={acceptDraft}
          />
        ) : (
          <ShutterControls
            zone={zone}
            otherLens={lenses.find(candidate => candidate !== lens)}
            timerSeconds={settings.timerSeconds}
            isCountingDown={remainingSeconds > 0}
            canCapture={canCapture}
            onShutterPress={pressShutter}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // One height for both sets of controls keeps the photo still between them.
  controls: { height: 148, marginTop: spacing.sm },
});
