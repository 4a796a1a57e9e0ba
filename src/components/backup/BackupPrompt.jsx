import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectCompleteScanCount,
  selectIsBackupDue,
} from '../../store/selectors/backup';
import { backupPromptDismissed } from '../../store/slices/backupSlice';
import Banner from '../common/Banner';
import PillButton from '../common/PillButton';

/** Home's offer of a backup, shown only while one is due. */
export default function BackupPrompt() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isBackupDue = useSelector(selectIsBackupDue);
  const scanCount = useSelector(selectCompleteScanCount);

  if (!isBackupDue) {
    return null;
  }
  return (
    <Banner
      icon="shield-check-outline"
      title="Keep your history safe"
      message="Whorl has no account, so save a copy in case you lose this phone."
    >
      <PillButton
        label="Back up now"
        onPress={() => navigation.navigate('Backup')}
      />
      <PillButton
        label="Not now"
        color="onSurfaceVariant"
        onPress={() => dispatch(backupPromptDismissed(scanCount))}
      />
    </Banner>
  );
}
