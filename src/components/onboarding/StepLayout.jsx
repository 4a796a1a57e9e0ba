import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Typography from '../common/Typography';

/** The frame of every step after the welcome: back button, indicator, title and `footer`. */
export default function StepLayout({
  indicator,
  onBack,
  title,
  message,
  footer,
  children,
}) {
  return (
    <Screen
      header={<ScreenHeader onExit={onBack}>{indicator}</ScreenHeader>}
      footer={footer}
    >
      <View style={styles.introduction}>
        <Typography role="heading" variant="title" color="primary">
          {title}
        </Typography>
        <Typography color="onSurfaceVariant">{message}</Typography>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.xs },
});
