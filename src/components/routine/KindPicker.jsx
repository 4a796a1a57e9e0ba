import { StyleSheet, View } from 'react-native';
import { TREATMENT_KIND_DETAILS } from '../../content/routine';
import { TREATMENT_KINDS } from '../../domain/routine/treatmentSchema';
import { spacing } from '../../theme';
import PillButton from '../common/PillButton';

/** One pill for each kind of treatment. */
export default function KindPicker({ label, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {TREATMENT_KINDS.map(kind => (
        <PillButton
          key={kind}
          role="radio"
          aria-checked={kind === value}
          containerColor={kind === value ? 'primary' : 'surface'}
          color={kind === value ? 'onPrimary' : 'onSurfaceVariant'}
          onPress={() => onChange(kind)}
          {...TREATMENT_KIND_DETAILS[kind]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
