import { useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import StatusMessage from '../../components/common/StatusMessage';
import ResultDetails from '../../components/result/ResultDetails';
import ResultFooter from '../../components/result/ResultFooter';
import ScanOptionsSheet from '../../components/result/ScanOptionsSheet';
import DeleteScanDialog from '../../components/scan/DeleteScanDialog';
import { selectAccess } from '../../store/selectors/access';
import { selectScoredScanById } from '../../store/selectors/scans';
import { selectToday } from '../../store/slices/sessionSlice';
import { formatDateInContext } from '../../utils/format';

/** A complete scan's scores and options, or a prompt when it needs Whorl Plus. */
export default function ResultScreen({ navigation, route }) {
  const { scanId } = route.params;
  const scan = useSelector(state => selectScoredScanById(state, scanId));
  const isLocked = useSelector(selectAccess).isScanLocked(scanId);
  const today = useSelector(selectToday);
  const [openModal, setOpenModal] = useState(null);
  const openOptions = () => setOpenModal('options');
  const openDeleteDialog = () => setOpenModal('delete');
  const closeModal = () => setOpenModal(null);

  if (!scan) {
    return <Screen header={<ScreenHeader variant="close" />} />;
  }

  const header = (
    <ScreenHeader
      variant="close"
      title={formatDateInContext(scan.localDate, today, 'weekdayDayMonth')}
      trailing={
        !isLocked && (
          <IconButton
            icon="dots-horizontal"
            label="Scan options"
            onPress={openOptions}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} footer={!isLocked && <ResultFooter scan={scan} />}>
      {isLocked ? (
        <StatusMessage
          icon="lock-outline"
          title="This scan needs Whorl Plus"
          message="Its photos and scores are safe on your phone, and open as soon as you subscribe."
        >
          <Button
            label="See Whorl Plus"
            onPress={() => navigation.navigate('Paywall')}
          />
          <Button
            variant="destructiveText"
            label="Delete scan"
            onPress={openDeleteDialog}
          />
        </StatusMessage>
      ) : (
        <ResultDetails scan={scan} onOpenOptions={openOptions} />
      )}
      {openModal === 'options' && (
        <ScanOptionsSheet
          scan={scan}
          onDelete={openDeleteDialog}
          onDismiss={closeModal}
        />
      )}
      {openModal === 'delete' && (
        <DeleteScanDialog
          scanId={scanId}
          onDeleted={() => navigation.goBack()}
          onCancel={closeModal}
        />
      )}
    </Screen>
  );
}
