import dayjs from 'dayjs';
import { controls } from '../preview/stores';
import { useSharedStore } from '../preview/useSharedStore';

function setNow(date) {
  if (date.isValid()) {
    controls.setState({ clockOffsetMs: date.diff() });
  }
}

/** Moves the phone's clock by whole days. */
export default function DateField() {
  const { clockOffsetMs } = useSharedStore(controls);
  const now = dayjs().add(clockOffsetMs, 'ms');

  return (
    <div className="field">
      <span>Date</span>
      <div className="row">
        <input
          type="date"
          aria-label="Date"
          value={now.format('YYYY-MM-DD')}
          onChange={event =>
            setNow(dayjs(`${event.target.value}T${now.format('HH:mm:ss')}`))
          }
        />
        <button onClick={() => setNow(now.add(1, 'day'))}>+1 day</button>
        <button onClick={() => setNow(now.add(1, 'week'))}>+1 week</button>
        <button onClick={() => setNow(dayjs())}>Today</button>
      </div>
    </div>
  );
}
