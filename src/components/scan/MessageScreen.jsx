import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import StatusMessage from '../common/StatusMessage';

/** A closable screen that holds one `StatusMessage`. */
export default function MessageScreen(messageProps) {
  return (
    <Screen header={<ScreenHeader variant="close" />}>
      <StatusMessage {...messageProps} />
    </Screen>
  );
}
