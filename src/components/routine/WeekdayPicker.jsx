import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { formatWeekday, ORDERED_WEEKDAYS } from '../../utils/format';
import Touchable from '../common/Touchable';
import Typography from '../common/Typography';

const VARIANTS = {
  single: { groupRole: 'radiogroup', optionRole: 'radio' },
  multiple: { groupRole: 'group', optionRole: 'checkbox' },
};

/** The seven weekdays in the locale's order. The caller decides what a press selects. */
export default function WeekdayPicker({
  variant,
  label,
  selectedWeekdays,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { groupRole, optionRole } = VARIANTS[variant];

  return (
    <View role={groupRole} aria-label={label} style={[styles.row, style]}>
      {ORDERED_WEEKDAYS.map(weekday => {
        const isSelected = selectedWeekdays.includes(weekday);
        const discColors = {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.outlineVariant,
        };
        return (
          <Touchable
            key={weekday}
            role={optionRole}
            aria-label={formatWeekday(weekday)}
            aria-checked={isSelected}
            onPress={() => onPress(weekday)}
            style={styles.touchTarget}
          >
            <View style={[styles.disc, discColors]}>
              <Typography
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
              >
                {formatWeekday(weekday, 'shortWeekday')}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  touchTarget: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '90%',
    aspectRatio: 1,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET_SIZE,
  },
});
