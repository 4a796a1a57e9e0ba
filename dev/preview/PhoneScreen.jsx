import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import SystemBars from './SystemBars';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const HOME_BUTTON_INSETS = { ...NO_INSETS, top: 20 };
const EDGE_TO_EDGE_INSETS = { ...NO_INSETS, top: 47, bottom: 34 };
const MIN_EDGE_TO_EDGE_WIDTH = 360;

function getSystemBarInsets(width) {
  return width < MIN_EDGE_TO_EDGE_WIDTH
    ? HOME_BUTTON_INSETS
    : EDGE_TO_EDGE_INSETS;
}

/** Supplies a phone's safe area and draws its status bar and home indicator. */
export default function PhoneScreen({ hasSystemBars, clock, children }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = hasSystemBars ? getSystemBarInsets(width) : NO_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {hasSystemBars && <SystemBars insets={insets} now={clock.getNow()} />}
    </SafeAreaFrameContext>
  );
}
