import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Touchable from './Touchable';
import Typography from './Typography';

// Below this width, scaled with the text, a long word needs the icon's space.
const MIN_WIDTH_FOR_ICON = 210;

/**
 * A title and subtitle between an `icon` (or `leading` element) and a `trailing`
 * element. A pressable row shows a chevron unless `trailing` is given or null.
 */
export default function ListRow({
  icon,
  tone = 'primary',
  leading,
  title,
  subtitle,
  subtitleLineCount,
  trailing,
  style,
  ...containerProps
}) {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = Boolean(icon) && width / fontScale >= MIN_WIDTH_FOR_ICON;
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {hasIcon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Typography
          variant="bodyStrong"
          color={tone === 'error' ? 'error' : 'onSurface'}
        >
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography
            variant="secondary"
            color="onSurfaceVariant"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing}
      {isPressable && trailing === undefined && (
        <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
