import { StyleSheet, View } from 'react-native';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import Typography from '../components/common/Typography';
import { radii, spacing, useTheme } from '../theme';

const TAB_ICONS = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Progress: { selected: 'chart-line', unselected: 'chart-line' },
  Calendar: {
    selected: 'calendar-month',
    unselected: 'calendar-month-outline',
  },
  Routine: {
    selected: 'check-circle',
    unselected: 'checkbox-marked-circle-outline',
  },
};

/** The bottom bar, with a pill behind the selected tab's icon. */
export default function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        const icons = TAB_ICONS[name];
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.indicator,
                isSelected && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <Icon
                name={isSelected ? icons.selected : icons.unselected}
                color={color}
              />
            </View>
            <Typography
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  indicator: {
    overflow: 'hidden',
    paddingHorizontal: 18,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
