import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { radii, spacing, useTheme } from '../../theme';
import ScanRow from './ScanRow';

/** A row of the scan list. The rows are virtualised, so each draws its own part of the card. */
function ScanListItem({ scan, isFirst, isLast }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider bold />}
      <ScanRow scan={scan} />
    </View>
  );
}

export default memo(ScanListItem);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
