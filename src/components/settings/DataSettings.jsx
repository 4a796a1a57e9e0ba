import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { usePaidNavigation } from '../../hooks/usePaidNavigation';
import { selectAccess } from '../../store/selectors/access';
import { selectLastBackupDate } from '../../store/slices/backupSlice';
import { formatDate } from '../../utils/format';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';
import Tag from '../common/Tag';

/** The "Your data" section of Settings. */
export default function DataSettings() {
  const navigation = useNavigation();
  const navigateToPaid = usePaidNavigation();
  const { hasPlus } = useSelector(selectAccess);
  const lastBackupDate = useSelector(selectLastBackupDate);
  const plusTag = hasPlus ? undefined : <Tag tone="primary" label="Plus" />;

  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        <ListRow
          icon="shield-check-outline"
          title="Back up my history"
          subtitle={
            lastBackupDate
              ? `Last backup ${formatDate(lastBackupDate, 'dayMonthYear')}`
              : 'No backup yet'
          }
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="backup-restore"
          title="Restore a backup"
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="image-plus-outline"
          title="Import earlier photos"
          trailing={plusTag}
          onPress={() => navigateToPaid('ImportPhotos')}
        />
        <ListRow
          icon="file-document-outline"
          title="Report for your doctor"
          trailing={plusTag}
          onPress={() => navigateToPaid('Report')}
        />
      </RowGroup>
    </>
  );
}
