import { Image, StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO, radii, spacing, useTheme } from '../../theme';
import { formatDate } from '../../utils/format';
import Card from '../common/Card';
import DateRow from '../common/DateRow';
import IconButton from '../common/IconButton';
import Typography from '../common/Typography';
import ZoneControl from '../history/ZoneControl';

const PHOTO_WIDTH = 66;

function describeMissingValues({ zone, localDate }) {
  const missingValues = [!localDate && 'a date', !zone && 'a zone'].filter(
    Boolean,
  );
  return missingValues.length > 0
    ? `Choose ${missingValues.join(' and ')}.`
    : null;
}

/** One picked photo with its date and zone. */
export default function ImportDraftCard({
  draft,
  photoNumber,
  isValidated,
  onChange,
  onRemove,
}) {
  const { colors } = useTheme();
  const errorMessage = isValidated && describeMissingValues(draft);
  const dateText = draft.localDate
    ? formatDate(draft.localDate, 'dayMonthYear')
    : 'No date';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Image
          source={{ uri: draft.uri }}
          resizeMethod="resize"
          style={[styles.photo, { backgroundColor: colors.outlineVariant }]}
        />
        <DateRow
          aria-label={`Date of photo ${photoNumber}, ${dateText}`}
          pickerTitle="Date of the photo"
          title={dateText}
          subtitle={draft.localDate ? 'Tap to change' : 'Tap to choose one'}
          trailing={null}
          localDate={draft.localDate}
          onChange={localDate => onChange({ localDate })}
          style={styles.date}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Remove photo ${photoNumber}`}
          onPress={onRemove}
        />
      </View>
      <ZoneControl
        label={`Zone of photo ${photoNumber}`}
        zone={draft.zone}
        onChange={zone => onChange({ zone })}
      />
      {errorMessage && (
        <Typography variant="secondary" color="error">
          {errorMessage}
        </Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  photo: {
    width: PHOTO_WIDTH,
    height: PHOTO_WIDTH / PHOTO_ASPECT_RATIO,
    borderRadius: radii.photo,
  },
  date: { flex: 1, paddingLeft: spacing.md },
});
