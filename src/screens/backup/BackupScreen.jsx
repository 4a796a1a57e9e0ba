import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import HistoryContents from '../../components/backup/HistoryContents';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import StatusMessage from '../../components/common/StatusMessage';
import TaskProgress from '../../components/common/TaskProgress';
import Typography from '../../components/common/Typography';
import { BACKUP_FAILURES } from '../../content/backup';
import { selectHistory } from '../../store/selectors/backup';
import { exportBackup } from '../../store/thunks/backup';
import { logError } from '../../utils/logError';

/** Saves the whole history as one file, through the share sheet. */
export default function BackupScreen({ navigation }) {
  const dispatch = useDispatch();
  const history = useSelector(selectHistory);
  const [task, setTask] = useState({ status: 'idle' });
  const [percent, setPercent] = useState(0);
  const header = <ScreenHeader title="Back up" />;

  async function startBackup() {
    setPercent(0);
    setTask({ status: 'running' });
    try {
      const wasShared = await dispatch(exportBackup(setPercent));
      setTask({ status: wasShared ? 'done' : 'idle' });
    } catch (error) {
      logError('Failed to export a backup', error);
      setTask({
        status: 'idle',
        failure: BACKUP_FAILURES[error.reason] ?? BACKUP_FAILURES.storage,
      });
    }
  }

  if (task.status === 'running') {
    return (
      <TaskProgress
        icon="folder-zip-outline"
        title="Creating your backup"
        percent={percent}
      />
    );
  }
  if (task.status === 'done') {
    return (
      <Screen
        header={header}
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <StatusMessage
          icon="check-circle-outline"
          title="Your backup is ready"
          message="Check that the file arrived where you sent it, and keep it somewhere other than this phone."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="export-variant"
          label="Create backup"
          onPress={startBackup}
        />
      }
    >
      {task.failure && <Banner tone="error" {...task.failure} />}
      <StatusMessage
        icon="shield-check-outline"
        title="Your history in one file"
        message="Save it to your files or a cloud drive, and restore it on any phone."
      />
      <HistoryContents history={history} />
      <Typography variant="caption" color="onSurfaceVariant" align="center">
        The file has no password. Anyone you give it to can see your photos.
      </Typography>
    </Screen>
  );
}
