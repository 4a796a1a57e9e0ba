import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Card from '../common/Card';
import Illustration from '../common/Illustration';
import ListRow from '../common/ListRow';
import Typography from '../common/Typography';

const BENEFITS = [
  {
    icon: 'chart-line',
    title: 'Your trend over months',
    subtitle: 'A chart for every zone',
  },
  {
    icon: 'compare',
    title: 'Timeline and Compare',
    subtitle: 'Any two photos, lined up',
  },
  {
    icon: 'file-document-outline',
    title: 'A report for your doctor',
    subtitle: 'Photos, scores and routine',
  },
];

/** What Progress shows with Whorl Plus. */
export default function ProgressPaywallCard() {
  return (
    <Card style={styles.card}>
      <Illustration icon="chart-line" />
      <View style={styles.text}>
        <Typography role="heading" variant="heading" align="center">
          Is your hair changing?
        </Typography>
        <Typography color="onSurfaceVariant" align="center">
          Whorl Plus follows your weekly scans, so you can see the pattern over
          months.
        </Typography>
      </View>
      <View>
        {BENEFITS.map(benefit => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
  },
  text: { gap: spacing.sm },
});
