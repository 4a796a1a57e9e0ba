import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { BackupError } from '../store/backup/format';
import { removeStagedFiles, stageBackup } from '../store/backup/staging';
import { restoreBackup } from '../store/thunks/backup';
import { logError } from '../utils/logError';

/** The steps of a restore: idle, checking, confirming, restoring, then done or failed. */
export function useRestore() {
  const dispatch = useDispatch();
  const { documentPicker, files } = useServices();
  const [task, setTask] = useState({ status: 'idle' });
  const [percent, setPercent] = useState(0);

  useEffect(
    () => () => {
      removeStagedFiles(files).catch(error =>
        logError('Failed to remove staged files', error),
      );
    },
    [files],
  );

  async function runStep(status, getNextTask) {
    setPercent(0);
    setTask({ status });
    try {
      setTask(await getNextTask());
    } catch (error) {
      logError('Failed to restore a backup', error);
      setTask({
        status: 'failed',
        reason: error instanceof BackupError ? error.reason : 'storage',
      });
    }
  }

  const chooseFile = () =>
    runStep('checking', async () => {
      const file = await documentPicker.pickFile();
      if (!file) {
        return { status: 'idle' };
      }
      const manifest = await stageBackup(files, file, setPercent).finally(() =>
        files.removeTemporary(file.uri),
      );
      return { status: 'confirming', manifest };
    });

  const confirmRestore = () =>
    runStep('restoring', async () => {
      await dispatch(restoreBackup(task.manifest, setPercent));
      return { status: 'done' };
    });

  return { ...task, percent, chooseFile, confirmRestore };
}
