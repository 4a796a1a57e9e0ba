import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import IconButton from './IconButton';
import Typography from './Typography';

const VARIANTS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/** The top bar of a stacked screen. `children` replace the title; `onExit` replaces going back. */
export default function ScreenHeader({
  variant = 'back',
  title,
  trailing,
  onExit,
  children,
}) {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        {...VARIANTS[variant]}
        onPress={onExit ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <Typography
            role="heading"
            variant="subheading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Typography>
        )}
        {children}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, alignItems: 'center' },
  trailing: { minWidth: TOUCH_TARGET_SIZE },
});
