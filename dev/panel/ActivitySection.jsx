import dayjs from 'dayjs';
import { activity } from '../preview/stores';
import { useSharedStore } from '../preview/useSharedStore';

const REMINDER_KINDS = ['scan', 'routine'];
const VISIBLE_CALL_COUNT = 3;

/** The next reminder of each kind, and the latest haptic, speech and system calls. */
export default function ActivitySection({ onReminderPress }) {
  const { calls, reminders } = useSharedStore(activity);
  const nextReminders = REMINDER_KINDS.flatMap(
    kind => reminders.find(reminder => reminder.kind === kind) ?? [],
  );
  const callLines = calls
    .slice(-VISIBLE_CALL_COUNT)
    .map(({ name, text = '' }) => `${name}(${text})`);

  return (
    <section>
      <h2>Reminders and feedback</h2>
      {nextReminders.length === 0 && <p>No reminder is scheduled.</p>}
      {nextReminders.map(reminder => (
        <button
          key={reminder.id}
          className="reminder"
          onClick={() => onReminderPress(reminder.kind)}
        >
          {reminder.title}
          <time>{dayjs(reminder.timestamp).format('ddd D MMM, HH:mm')}</time>
        </button>
      ))}
      <pre>{callLines.join('\n')}</pre>
    </section>
  );
}
