import { StyleSheet, View } from 'react-native';
import { describePhoto } from '../../content/photoHistory';
import { useServices } from '../../context/ServicesContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePageWindow } from '../../hooks/usePageWindow';
import { radii, spacing } from '../../theme';
import StoredPhoto from '../photos/StoredPhoto';

const MIN_HEIGHT = 200;
// A slight crop lets a photo line up with the gutters on most phones.
const MIN_VISIBLE_HEIGHT_FRACTION = 0.88;

/** The largest size at which the photo fits a page. */
function fitPhoto(photo, pageSize) {
  const scale = Math.min(
    (pageSize.width - 2 * spacing.gutter) / photo.width,
    pageSize.height / (photo.height * MIN_VISIBLE_HEIGHT_FRACTION),
  );
  return {
    width: photo.width * scale,
    height: Math.min(photo.height * scale, pageSize.height),
  };
}

/** One page per photo. Only the current page and its two neighbours load theirs. */
export default function TimelinePager({ entries, pageIndex, onPageChange }) {
  const { Pager } = useServices();
  const [pageSize, handleLayout] = useLayoutSize();
  const { startIndex, endIndex } = usePageWindow(pageIndex, entries.length);
  const pageOffset = pageIndex - startIndex;

  function renderPage(entry, offset) {
    if (Math.abs(offset - pageOffset) > 1) {
      return <View key={entry.id} collapsable={false} />;
    }
    return (
      <View key={entry.id} collapsable={false}>
        <View
          aria-hidden={offset !== pageOffset}
          style={[styles.page, pageSize]}
        >
          <StoredPhoto
            variant="full"
            photo={entry.photo}
            label={describePhoto(entry)}
            style={[styles.photo, pageSize && fitPhoto(entry.photo, pageSize)]}
          />
        </View>
      </View>
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.frame}>
      <Pager
        key={startIndex}
        pageIndex={pageOffset}
        onPageChange={offset => onPageChange(startIndex + offset)}
        style={StyleSheet.absoluteFill}
      >
        {entries.slice(startIndex, endIndex).map(renderPage)}
      </Pager>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: MIN_HEIGHT, marginHorizontal: -spacing.gutter },
  page: { alignItems: 'center', justifyContent: 'center' },
  photo: { borderRadius: radii.hero },
});
