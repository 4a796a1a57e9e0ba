import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { REMINDER_TEXT } from '../../content/reminders';
import { selectSettings } from '../../store/slices/settingsSlice';
import { spacing } from '../../theme';
import { formatTime, formatWeekday } from '../../utils/format';
import Card from '../common/Card';
import Typography from '../common/Typography';
import WhorlMark from '../common/WhorlMark';

/** The two reminders as they will appear, at the times that the user chose. */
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
        size={700}
        color="heroPattern"
        strokeWidth={2.6}
        style={styles.pattern}
      />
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
  pattern: { position: 'absolute', alignSelf: 'center' },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 6,
  },
  sourceText: { flex: 1 },
});
