import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { REMINDER_TEXT } from '../../content/reminders';
import { selectSettings } from '../../store/slices/settingsSlice';
import { spacing } from '../../theme';
import { formatTime, formatWeekday } from '../../utils/format';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Typography from '../common/Typography';
import WhorlMark from '../common/WhorlMark';

const PATTERN_SIZE = 800;

/** A lock screen with the two reminders, at the times that the user chose. */
export default function NotificationExamples() {
  const { scanWeekday, scanReminderTime, dailyReminderTime } =
    useSelector(selectSettings);
  const timesByKind = {
    scan: `${formatWeekday(scanWeekday, 'shortWeekday')} ${formatTime(scanReminderTime)}`,
    routine: formatTime(dailyReminderTime),
  };

  return (
    <Card variant="hero" style={styles.backdrop}>
      <WhorlMark
        size={PATTERN_SIZE}
        color="heroPattern"
        strokeWidth={2.4}
        style={styles.pattern}
      />
      <View aria-hidden style={styles.clock}>
        <Icon name="lock-outline" color="onHeroVariant" />
        <Typography variant="display" color="onHero">
          {formatTime(dailyReminderTime)}
        </Typography>
      </View>
      {Object.entries(REMINDER_TEXT).map(([kind, { title, body }]) => (
        <Card key={kind}>
          <View style={styles.source}>
            <WhorlMark size={18} strokeWidth={9} />
            <Typography
              variant="caption"
              color="onSurfaceVariant"
              style={styles.sourceText}
            >
              Whorl · {timesByKind[kind]}
            </Typography>
          </View>
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="secondary" color="onSurfaceVariant">
            {body}
          </Typography>
        </Card>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
  },
  // The centre of the whorl is behind the notifications.
  pattern: {
    position: 'absolute',
    top: '58%',
    left: '50%',
    margin: -PATTERN_SIZE / 2,
  },
  clock: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 6,
  },
  sourceText: { flex: 1 },
});
