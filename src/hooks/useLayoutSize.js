import { useState } from 'react';

/** Returns a view's size, null until it is measured, and the view's `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A view on a hidden screen can report a width of 0.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return [size, handleLayout];
}
