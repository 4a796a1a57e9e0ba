import RestoreConfirmation from '../../components/backup/RestoreConfirmation';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import StatusMessage from '../../components/common/StatusMessage';
import TaskProgress from '../../components/common/TaskProgress';
import { RESTORE_FAILURES } from '../../content/backup';
import { useRestore } from '../../hooks/useRestore';

/** Replaces the history with a backup file, after validation and confirmation. */
export default function RestoreScreen({ navigation }) {
  const { status, percent, manifest, reason, chooseFile, confirmRestore } =
    useRestore();
  const header = <ScreenHeader title="Restore a backup" />;

  switch (status) {
    case 'checking':
      return (
        <TaskProgress
          icon="file-search-outline"
          title="Checking your backup"
          percent={percent}
        />
      );
    case 'confirming':
      return (
        <RestoreConfirmation
          manifest={manifest}
          onConfirm={confirmRestore}
          onCancel={() => navigation.goBack()}
        />
      );
    case 'restoring':
      return (
        <TaskProgress
          icon="backup-restore"
          title="Restoring your history"
          percent={percent}
        />
      );
    case 'done':
      return (
        <Screen
          footer={
            <Button
              label="Done"
              onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            />
          }
        >
          <StatusMessage
            icon="check-circle-outline"
            title="Your history is restored"
            message="Your scans, photos and routine are as they were in the backup."
          />
        </Screen>
      );
    case 'failed':
      return (
        <Screen
          header={header}
          footer={<Button label="Choose a file" onPress={chooseFile} />}
        >
          <StatusMessage
            icon="file-alert-outline"
            tone="error"
            {...RESTORE_FAILURES[reason]}
          />
          <Banner
            icon="shield-check-outline"
            message="Nothing on this phone has changed."
          />
        </Screen>
      );
    default:
      return (
        <Screen
          header={header}
          footer={
            <Button
              icon="folder-open-outline"
              label="Choose a file"
              onPress={chooseFile}
            />
          }
        >
          <StatusMessage
            icon="backup-restore"
            title="Bring back your history"
            message="Choose a Whorl backup file. You’ll see what’s in it before anything changes."
          />
        </Screen>
      );
  }
}
