import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectToday } from '../../store/slices/sessionSlice';
import { PHOTO_ASPECT_RATIO, spacing } from '../../theme';
import { formatDateInContext } from '../../utils/format';
import Typography from '../common/Typography';
import WhorlMark from '../common/WhorlMark';
import StoredPhoto from '../photos/StoredPhoto';

const IMAGE_WIDTH = 76;
// Larger text needs the card's whole width.
const MAX_FONT_SCALE_WITH_IMAGE = 1.3;

function describeScan(scan, hasPlus) {
  if (!scan.isBaseline) {
    return {
      headline: 'Your history is saved',
      sentence: 'Whorl Plus opens it again, with your long-term trend.',
    };
  }
  return {
    headline: 'Your baseline is set',
    sentence: hasPlus
      ? 'Scan once a week to see how your hair changes.'
      : 'Scan once a week with Whorl Plus to see how your hair changes.',
  };
}

/** The hero's text when there is no long-term answer: only a baseline, or no Whorl Plus. */
export default function LatestScanSummary({ scan, hasPlus }) {
  const today = useSelector(selectToday);
  const { fontScale } = useWindowDimensions();
  const { headline, sentence } = describeScan(scan, hasPlus);
  const image = scan.isBaseline ? (
    <StoredPhoto photo={scan.photos.crown} style={styles.photo} />
  ) : (
    <WhorlMark size={IMAGE_WIDTH} color="heroAccent" />
  );

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Typography variant="eyebrow" color="heroAccent">
          Scanned{' '}
          {scan.localDate === today
            ? 'today'
            : formatDateInContext(scan.localDate, today)}
        </Typography>
        <Typography role="heading" variant="heading" color="onHero">
          {headline}
        </Typography>
        <Typography variant="secondary" color="onHeroVariant">
          {sentence}
        </Typography>
      </View>
      {fontScale <= MAX_FONT_SCALE_WITH_IMAGE && image}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  photo: { width: IMAGE_WIDTH, aspectRatio: PHOTO_ASPECT_RATIO },
});
