import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { usePaidNavigation } from '../../hooks/usePaidNavigation';
import { selectBaselineScan } from '../../store/selectors/scans';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Typography from '../common/Typography';

/** The main action and the disclaimer, which stay in view below a result. */
export default function ResultFooter({ scan }) {
  const navigation = useNavigation();
  const navigateToPaid = usePaidNavigation();
  const baselineScan = useSelector(selectBaselineScan);

  function openComparison() {
    navigateToPaid('Compare', { firstId: baselineScan.id, secondId: scan.id });
  }

  return (
    <>
      {scan.isBaseline ? (
        <Button label="Done" onPress={() => navigation.goBack()} />
      ) : (
        <Button
          icon="compare"
          label="Compare with baseline"
          onPress={openComparison}
        />
      )}
      <Typography
        variant="caption"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.disclaimer}
      >
        Scores are estimates from photos, for your information. Whorl is not a
        medical device.
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: spacing.md },
});
