import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import ConfirmDialog from './ConfirmDialog';

/** While `isEnabled`, asks before any navigation closes the screen. Other props go to the dialog. */
export default function DiscardGuard({
  isEnabled = true,
  onDiscard,
  ...dialogProps
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function handleConfirm() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
    onDiscard?.();
  }

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      isDestructive
      confirmLabel="Discard"
      onConfirm={handleConfirm}
      onCancel={() => setBlockedAction(null)}
      {...dialogProps}
    />
  );
}
