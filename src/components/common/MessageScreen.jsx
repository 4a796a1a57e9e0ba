import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import StatusMessage from './StatusMessage';

/** A closable screen that holds one `StatusMessage`. */
export default function MessageScreen(messageProps) {
  return (
    <Screen header={<ScreenHeader variant="close" />}>
      <StatusMessage {...messageProps} />
    </Screen>
  );
}
