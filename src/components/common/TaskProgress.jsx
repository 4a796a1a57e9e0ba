import { usePreventRemove } from '@react-navigation/native';
import { useWakeLock } from '../../hooks/useWakeLock';
import Meter from './Meter';
import Screen from './Screen';
import StatusMessage from './StatusMessage';

const ignoreExit = () => {};

/** A whole screen for a running task. It stays awake and cannot be left. */
export default function TaskProgress({ icon, title, percent }) {
  useWakeLock();
  usePreventRemove(true, ignoreExit);

  return (
    <Screen>
      <StatusMessage
        icon={icon}
        title={title}
        message="Keep Whorl open until this finishes."
      >
        <Meter label={title} percent={percent} />
      </StatusMessage>
    </Screen>
  );
}
