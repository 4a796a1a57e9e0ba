import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { spacing, useTheme } from '../../theme';

/** The backdrop of a sheet or dialog. A tap on it and the system's back action dismiss it. */
export default function ModalLayer({ label, onDismiss, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useBackButton(onDismiss);

  return (
    <Portal>
      <KeyboardAvoidingView
        role="dialog"
        aria-modal
        // The native View drops `aria-modal`, and VoiceOver needs this prop instead.
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        behavior="padding"
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.content,
            { paddingTop: insets.top + spacing.lg },
            style,
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
});
