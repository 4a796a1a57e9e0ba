import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useStartScan } from '../../hooks/useStartScan';
import { selectAccess } from '../../store/selectors/access';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Typography from '../common/Typography';
import ExamplePhotos from '../scan/ExamplePhotos';

/** The hero card until the first scan has scores. */
export default function BaselinePrompt() {
  const startScan = useStartScan();
  const { hasPlus } = useSelector(selectAccess);

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.text}>
        <Typography variant="eyebrow" color="heroAccent">
          {hasPlus ? 'Start here' : 'Your first scan is free'}
        </Typography>
        <Typography role="heading" variant="heading" color="onHero">
          Take your baseline scan
        </Typography>
        <Typography variant="secondary" color="onHeroVariant">
          Three photos set the starting point that later scans are compared
          with.
        </Typography>
      </View>
      <ExamplePhotos labelColor="onHeroVariant" />
      <Button
        variant="accent"
        icon="camera-outline"
        label="Start scan"
        onPress={startScan}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { gap: spacing.xs },
});
