import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Illustration from './Illustration';
import Typography from './Typography';

/** An empty, permission, success or error state. `children` are its actions. */
export default function StatusMessage({
  icon,
  tone,
  illustration = <Illustration icon={icon} tone={tone} />,
  title,
  message,
  children,
}) {
  return (
    <View style={styles.container}>
      {illustration}
      <View aria-live="polite" collapsable={false} style={styles.text}>
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        <Typography color="onSurfaceVariant" align="center">
          {message}
        </Typography>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  text: { gap: spacing.sm },
  actions: { gap: spacing.xs },
});
