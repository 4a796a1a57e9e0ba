import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeUnfinishedScan } from '../../content/scanStatus';
import { listRecoveryActions } from '../../domain/scan/scanRecovery';
import { useRestartScan } from '../../hooks/useStartScan';
import { selectBaselineScan } from '../../store/selectors/scans';
import { selectIsOnline, selectToday } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import { formatDateInContext } from '../../utils/format';
import IconBadge from '../common/IconBadge';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import StatusMessage from '../common/StatusMessage';
import DeleteScanDialog from './DeleteScanDialog';
import PhotoStack from './PhotoStack';
import RecoveryActions from './RecoveryActions';

/** A pending or failed scan: what happened, and what the user can do about it. */
export default function ScanRecovery({ scan }) {
  const navigation = useNavigation();
  const restartScan = useRestartScan();
  const today = useSelector(selectToday);
  const hasBaseline = useSelector(selectBaselineScan) !== null;
  const isOnline = useSelector(selectIsOnline);
  const [dialogVariant, setDialogVariant] = useState(null);
  const { icon, tone, title, message } = describeUnfinishedScan(scan, isOnline);
  const actions = listRecoveryActions({ scan, hasBaseline, today });

  const header = (
    <ScreenHeader
      variant="close"
      title={formatDateInContext(scan.localDate, today, 'weekdayDayMonth')}
      trailing={
        !actions.includes('delete') && (
          <IconButton
            icon="trash-can-outline"
            label="Discard scan"
            onPress={() => setDialogVariant('delete')}
          />
        )
      }
    />
  );
  const illustration = (
    <PhotoStack photos={scan.photos} frontZone={scan.failure?.zone ?? 'crown'}>
      <View style={styles.badge}>
        <IconBadge icon={icon} tone={tone} />
      </View>
    </PhotoStack>
  );

  return (
    <Screen header={header}>
      <StatusMessage
        illustration={illustration}
        title={title}
        message={message}
      >
        <RecoveryActions
          scan={scan}
          actions={actions}
          onDelete={() => setDialogVariant('delete')}
          onRestart={() => setDialogVariant('restart')}
        />
      </StatusMessage>
      {dialogVariant && (
        <DeleteScanDialog
          variant={dialogVariant}
          scanId={scan.id}
          onDeleted={
            dialogVariant === 'restart'
              ? restartScan
              : () => navigation.goBack()
          }
          onCancel={() => setDialogVariant(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
