import { useEffect, useRef, useState } from 'react';
import PagerView from 'react-native-pager-view';

/**
 * The native pager as a controlled component.
 *
 * @param {import('./types').PagerProps} props
 */
export default function Pager({ pageIndex, onPageChange, children, style }) {
  const [initialIndex] = useState(pageIndex);
  const pagerRef = useRef(null);
  const shownIndex = useRef(pageIndex);
  // The native view also reports a page set from here, possibly after a newer one was set.
  const requestedIndexes = useRef([]);

  useEffect(() => {
    if (pageIndex !== shownIndex.current) {
      shownIndex.current = pageIndex;
      requestedIndexes.current.push(pageIndex);
      pagerRef.current.setPageWithoutAnimation(pageIndex);
    }
  }, [pageIndex]);

  function handleScrollStateChange({ nativeEvent }) {
    if (nativeEvent.pageScrollState === 'dragging') {
      requestedIndexes.current = [];
    }
  }

  function handlePageSelected({ nativeEvent: { position } }) {
    if (position === shownIndex.current) {
      requestedIndexes.current = [];
    } else if (!requestedIndexes.current.includes(position)) {
      shownIndex.current = position;
      onPageChange(position);
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialIndex}
      onPageScrollStateChanged={handleScrollStateChange}
      onPageSelected={handlePageSelected}
      style={style}
    >
      {children}
    </PagerView>
  );
}
