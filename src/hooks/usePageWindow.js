import clamp from 'lodash/clamp';
import { useState } from 'react';

const WINDOW_SIZE = 52;

function centerWindow(pageIndex, pageCount) {
  const maxStartIndex = Math.max(pageCount - WINDOW_SIZE, 0);
  return clamp(pageIndex - WINDOW_SIZE / 2, 0, maxStartIndex);
}

/**
 * The range of pages to give a pager, which creates a native view for each.
 * It moves only when it lacks a neighbour of `pageIndex`. `endIndex` is exclusive.
 */
export function usePageWindow(pageIndex, pageCount) {
  const centeredIndex = centerWindow(pageIndex, pageCount);
  const [previousStartIndex, setPreviousStartIndex] = useState(centeredIndex);
  const offset = pageIndex - previousStartIndex;
  const hasAdjacentPages = offset > 0 && offset < WINDOW_SIZE - 1;
  const startIndex = hasAdjacentPages ? previousStartIndex : centeredIndex;

  if (startIndex !== previousStartIndex) {
    setPreviousStartIndex(startIndex);
  }
  return { startIndex, endIndex: startIndex + WINDOW_SIZE };
}
