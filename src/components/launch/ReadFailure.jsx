import Button from '../common/Button';
import Screen from '../common/Screen';
import StatusMessage from '../common/StatusMessage';

const VARIANTS = {
  unreadable: {
    icon: 'folder-alert-outline',
    tone: 'error',
    title: 'Couldn’t open your history',
    message:
      'Nothing has been changed or deleted. If trying again doesn’t help, restart your phone.',
  },
  newerVersion: {
    icon: 'update',
    tone: 'warning',
    title: 'Update Whorl to continue',
    message:
      'Your history was saved by a newer version of Whorl. It will open once you update the app.',
  },
};

/** Replaces the app when the stored state could not be read. */
export default function ReadFailure({ variant, onRetry }) {
  return (
    <Screen>
      <StatusMessage {...VARIANTS[variant]}>
        <Button label="Try again" onPress={onRetry} />
      </StatusMessage>
    </Screen>
  );
}
