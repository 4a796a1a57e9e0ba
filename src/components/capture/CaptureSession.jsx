import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { ZONES } from '../../domain/zones';
import { useDraftPhoto } from '../../hooks/useDraftPhoto';
import { useWakeLock } from '../../hooks/useWakeLock';
import { selectScanById } from '../../store/slices/scansSlice';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Sheet from '../common/Sheet';
import DeleteScanDialog from '../scan/DeleteScanDialog';
import PhotoTips from './PhotoTips';
import ZoneCamera from './ZoneCamera';
import ZoneSteps from './ZoneSteps';

/** Steps through the zones that `scanId` still needs, then opens Analysing. */
export default function CaptureSession({ scanId, retakeZone, lenses }) {
  const navigation = useNavigation();
  const scan = useSelector(state => selectScanById(state, scanId));
  const draftPhoto = useDraftPhoto(scanId);
  const [areTipsOpen, setAreTipsOpen] = useState(false);
  const [exitAction, setExitAction] = useState(null);
  const { draft, status } = draftPhoto;
  const zone =
    draft?.zone ??
    retakeZone ??
    ZONES.find(candidate => !scan?.photos[candidate]);

  const isSaving = status === 'saving';

  // Leaving is ignored during a save, which still reads the temporary file.
  usePreventRemove(isSaving || scan?.status === 'capturing', ({ data }) =>
    setExitAction(isSaving ? null : data.action),
  );

  useWakeLock();

  useEffect(() => {
    if (status !== 'finished') {
      return;
    }
    // Returns to Analysing after a retake, and replaces this screen otherwise.
    navigation.popTo('Analysing', { scanId });
  }, [navigation, scanId, status]);

  const header = (
    <ScreenHeader
      variant="close"
      title={retakeZone && `Retake ${retakeZone}`}
      trailing={
        <IconButton
          icon="help-circle-outline"
          label="Photo tips"
          onPress={() => setAreTipsOpen(true)}
        />
      }
    >
      {!retakeZone && <ZoneSteps zone={zone} />}
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ZoneCamera
        scanId={scanId}
        zone={zone}
        lenses={lenses}
        draftPhoto={draftPhoto}
        isPaused={areTipsOpen || exitAction !== null}
      />
      {areTipsOpen && (
        <Sheet title="Photo tips" onDismiss={() => setAreTipsOpen(false)}>
          <PhotoTips />
        </Sheet>
      )}
      {exitAction && scan && (
        <DeleteScanDialog
          variant="discard"
          scanId={scanId}
          onDeleted={() => navigation.dispatch(exitAction)}
          onCancel={() => setExitAction(null)}
        />
      )}
    </Screen>
  );
}
