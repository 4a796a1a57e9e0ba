import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectHasWriteFailed,
  toastShown,
  writeFailureDismissed,
} from '../../store/slices/sessionSlice';
import { flushState } from '../../store/thunks/persistence';
import { shadows, spacing } from '../../theme';
import Banner from '../common/Banner';
import PillButton from '../common/PillButton';

/** Appears above every screen after a failed write, until a write succeeds. */
export default function SaveFailureBanner() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const hasWriteFailed = useSelector(selectHasWriteFailed);

  async function retryWrite() {
    try {
      await dispatch(flushState());
      dispatch(toastShown('Your changes are saved.'));
    } catch {
      dispatch(toastShown('Your changes still couldn’t be saved.'));
    }
  }

  if (!hasWriteFailed) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title="Your latest changes aren’t saved"
      message="Your phone may be full. Free up some space and try again before you close Whorl."
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <PillButton label="Save again" onPress={retryWrite} />
      <PillButton
        label="Dismiss"
        onPress={() => dispatch(writeFailureDismissed())}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    boxShadow: shadows.raised,
  },
});
