import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import { spacing } from '../../theme';
import { formatWeekday } from '../../utils/format';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import WeekdayPicker from '../routine/WeekdayPicker';
import ReminderTimeRow from './ReminderTimeRow';

/** The scan weekday, and the switch and time of each reminder. Changes apply at once. */
export default function ReminderSettings() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const changeSettings = changes => dispatch(settingsChanged(changes));

  return (
    <View style={styles.groups}>
      <RowGroup>
        <View>
          <ListRow
            icon="camera-outline"
            title="Scan day"
            subtitle={`Every ${formatWeekday(settings.scanWeekday)}`}
          />
          <WeekdayPicker
            variant="single"
            label="Scan day"
            selectedWeekdays={[settings.scanWeekday]}
            onPress={scanWeekday => changeSettings({ scanWeekday })}
            style={styles.weekdays}
          />
        </View>
        <SwitchRow
          icon="bell-outline"
          title="Scan reminder"
          value={settings.scanReminderOn}
          onValueChange={scanReminderOn => changeSettings({ scanReminderOn })}
        />
        {settings.scanReminderOn && (
          <ReminderTimeRow
            label="Scan reminder time"
            time={settings.scanReminderTime}
            onChange={scanReminderTime => changeSettings({ scanReminderTime })}
          />
        )}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="checkbox-marked-circle-outline"
          title="Daily reminder"
          value={settings.dailyReminderOn}
          onValueChange={dailyReminderOn => changeSettings({ dailyReminderOn })}
        />
        {settings.dailyReminderOn && (
          <ReminderTimeRow
            label="Daily reminder time"
            time={settings.dailyReminderTime}
            onChange={dailyReminderTime =>
              changeSettings({ dailyReminderTime })
            }
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
  weekdays: { marginHorizontal: -spacing.xs, marginBottom: spacing.md },
});
