import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/common/Button';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import StatusMessage from '../../components/common/StatusMessage';
import EraseStepRow from '../../components/settings/EraseStepRow';
import {
  eraseCancelled,
  selectEraseStep,
} from '../../store/slices/deviceSlice';
import { selectEraseFailure } from '../../store/slices/sessionSlice';
import { eraseAllData } from '../../store/thunks/erase';
import { spacing } from '../../theme';

const RUNNING_MESSAGE = {
  icon: 'eraser',
  title: 'Erasing your data',
  message: 'If you close Whorl now, it carries on the next time you open it.',
};

const FAILURE_MESSAGES = {
  unreachable: {
    icon: 'cloud-off-outline',
    tone: 'error',
    title: 'Your data isn’t erased yet',
    message:
      'Whorl can’t reach its server, and will keep trying. Check your connection.',
  },
  unconfirmed: {
    icon: 'cloud-alert-outline',
    tone: 'error',
    title: 'Your data isn’t erased yet',
    message:
      'The server didn’t confirm that your data is gone. Whorl will keep trying.',
  },
  storage: {
    icon: 'cellphone-remove',
    tone: 'error',
    title: 'Erasing didn’t finish',
    message:
      'Whorl couldn’t use this phone’s storage. Free up some space or restart your phone, then try again.',
  },
};

/** The only screen while an erase is unfinished. */
export default function EraseProgressScreen() {
  const dispatch = useDispatch();
  const isServerErased = useSelector(selectEraseStep) === 'phone';
  const failure = useSelector(selectEraseFailure);
  const currentStatus = failure ? 'failed' : 'running';

  return (
    <Screen>
      <StatusMessage {...(FAILURE_MESSAGES[failure] ?? RUNNING_MESSAGE)}>
        <RowGroup style={styles.steps}>
          <EraseStepRow
            icon="cloud-outline"
            title="On Whorl’s server"
            status={isServerErased ? 'done' : currentStatus}
          />
          <EraseStepRow
            icon="cellphone"
            title="On this phone"
            status={isServerErased ? currentStatus : 'waiting'}
          />
        </RowGroup>
        {failure && (
          <Button label="Try again" onPress={() => dispatch(eraseAllData())} />
        )}
        {failure && !isServerErased && (
          <Button
            variant="text"
            label="Stop and keep my data"
            onPress={() => dispatch(eraseCancelled())}
          />
        )}
      </StatusMessage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { marginBottom: spacing.lg },
});
