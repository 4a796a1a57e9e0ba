import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeLongTermChange } from '../../content/longTermChange';
import { selectToday } from '../../store/slices/sessionSlice';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import Typography from '../common/Typography';
import FirstAndLatestPhotos from './FirstAndLatestPhotos';

const MIN_WIDTH_FOR_COLUMNS = 330;

/** The answer to "is my hair changing?" with the first and latest photo, drawn on a hero card. */
export default function LongTermAnswer({ change }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_WIDTH_FOR_COLUMNS;
  const { scans } = change;
  const { period, headline, sentence, photoZone, isUnclear } =
    describeLongTermChange(change, today);

  function openComparison() {
    navigation.navigate('Compare', {
      zone: photoZone,
      firstId: scans[0].id,
      secondId: scans.at(-1).id,
    });
  }

  return (
    <View style={[styles.answer, hasColumns && styles.columns]}>
      <View style={[styles.text, hasColumns && styles.textColumn]}>
        <Typography variant="eyebrow" color="heroAccent">
          {period}
        </Typography>
        <Typography role="heading" variant="heading" color="onHero">
          {headline}
        </Typography>
        <Typography variant="secondary" color="onHeroVariant">
          {sentence}
        </Typography>
        {isUnclear && (
          <Touchable
            aria-label="Compare photos"
            onPress={openComparison}
            style={styles.link}
          >
            <Typography variant="secondaryStrong" color="heroAccent">
              Compare photos
            </Typography>
            <Icon name="chevron-right" size={18} color="heroAccent" />
          </Touchable>
        )}
      </View>
      {scans.length > 0 && (
        <FirstAndLatestPhotos
          scans={scans}
          zone={photoZone}
          variant={hasColumns ? 'small' : 'large'}
          onPress={openComparison}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { gap: spacing.xs },
  textColumn: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -spacing.md,
  },
});
