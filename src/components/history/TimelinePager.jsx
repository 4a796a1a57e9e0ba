import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePhoto } from '../../content/photoHistory';
import { useServices } from '../../context/ServicesContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { radii, spacing } from '../../theme';
import StoredPhoto from '../photos/StoredPhoto';

const MIN_HEIGHT = 200;
// A slight crop lets a photo line up with the gutters on most phones.
const MIN_VISIBLE_HEIGHT_SHARE = 0.88;

/** The largest size at which the photo fits a page. */
function fitPhoto(photo, pageSize) {
  const scale = Math.min(
    (pageSize.width - 2 * spacing.gutter) / photo.width,
    pageSize.height / (photo.height * MIN_VISIBLE_HEIGHT_SHARE),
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
  // React skips an element that it has already rendered, which keeps a swipe cheap.
  const emptyPages = useMemo(
    () => entries.map(({ id }) => <View key={id} collapsable={false} />),
    [entries],
  );

  function renderPage(entry, index) {
    if (Math.abs(index - pageIndex) > 1) {
      return emptyPages[index];
    }
    return (
      <View key={entry.id} collapsable={false}>
        <View aria-hidden={index !== pageIndex} style={[styles.page, pageSize]}>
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
        pageIndex={pageIndex}
        onPageChange={onPageChange}
        style={StyleSheet.absoluteFill}
      >
        {entries.map(renderPage)}
      </Pager>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: MIN_HEIGHT, marginHorizontal: -spacing.gutter },
  page: { alignItems: 'center', justifyContent: 'center' },
  photo: { borderRadius: radii.hero },
});
