import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ZONES } from '../../domain/zones';
import { selectSubmissionProgress } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import Meter from '../common/Meter';
import RowGroup from '../common/RowGroup';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Typography from '../common/Typography';
import PhotoStack from './PhotoStack';
import ScanLine from './ScanLine';
import ZoneProgressRow from './ZoneProgressRow';

const PHASES = {
  uploading: {
    title: 'Sending your photos',
    firstStep: 1,
    labels: { done: 'Sent', active: 'Sending', waiting: 'Waiting' },
  },
  analysing: {
    title: 'Measuring each zone',
    firstStep: 1 + ZONES.length,
    labels: { done: 'Measured', active: 'Measuring', waiting: 'Waiting' },
  },
};
const STEP_COUNT = 1 + 2 * ZONES.length;

function getProgress(scan, submissionProgress) {
  if (scan.status === 'complete') {
    return { phase: 'analysing', completedZones: ZONES };
  }
  return submissionProgress ?? { phase: 'uploading', completedZones: [] };
}

/** The upload and the analysis of a scan, zone by zone. */
export default function AnalysisProgress({ scan }) {
  const { phase, completedZones } = getProgress(
    scan,
    useSelector(selectSubmissionProgress),
  );
  const { title, firstStep, labels } = PHASES[phase];
  const activeZone = ZONES.find(zone => !completedZones.includes(zone));

  function getZoneStatus(zone) {
    if (completedZones.includes(zone)) {
      return 'done';
    }
    return zone === activeZone ? 'active' : 'waiting';
  }

  return (
    <Screen header={<ScreenHeader variant="close" />}>
      <View style={styles.content}>
        <PhotoStack photos={scan.photos} frontZone={activeZone ?? ZONES.at(-1)}>
          {phase === 'analysing' && <ScanLine />}
        </PhotoStack>
        <View aria-live="polite" collapsable={false} style={styles.text}>
          <Typography role="heading" variant="heading" align="center">
            {title}
          </Typography>
          <Typography color="onSurfaceVariant" align="center">
            This takes a few seconds. It carries on if you close this screen.
          </Typography>
        </View>
        <Meter
          label="Scan progress"
          percent={(100 * (firstStep + completedZones.length)) / STEP_COUNT}
        />
        <RowGroup>
          {ZONES.map(zone => (
            <ZoneProgressRow
              key={zone}
              zone={zone}
              status={getZoneStatus(zone)}
              labels={labels}
            />
          ))}
        </RowGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  text: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
