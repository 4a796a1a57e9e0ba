import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastDismissed } from '../../store/slices/sessionSlice';
import { radii, spacing } from '../../theme';

const TOAST_DURATION_MS = 4000;
const BOTTOM_OFFSET = 68;

/** Shows the store's current toast above the tab bar. */
export default function Toast() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  if (!toast) {
    return null;
  }
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={() => dispatch(toastDismissed())}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { marginHorizontal: spacing.gutter, borderRadius: radii.button },
});
