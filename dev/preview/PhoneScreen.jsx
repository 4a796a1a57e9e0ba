import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const HOME_BUTTON_INSETS = { ...NO_INSETS, top: 20 };
const EDGE_TO_EDGE_INSETS = { ...NO_INSETS, top: 47, bottom: 34 };
const MIN_EDGE_TO_EDGE_WIDTH = 360;

function getSystemBarInsets(width) {
  return width < MIN_EDGE_TO_EDGE_WIDTH
    ? HOME_BUTTON_INSETS
    : EDGE_TO_EDGE_INSETS;
}

// Supplies a phone's safe area and draws its status bar and home indicator.
export default function PhoneScreen({ hasSystemBars, clock, children }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = hasSystemBars ? getSystemBarInsets(width) : NO_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      {insets.top > 0 && (
        <div
          aria-hidden
          className="status-bar"
          data-time={dayjs(clock.getNow()).format('HH:mm')}
          style={{ height: insets.top }}
        >
          <svg width="52" height="12" fill="currentColor">
            <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50 4h2v4h-2z" />
            <rect x="26" width="23" height="12" rx="3.5" />
          </svg>
        </div>
      )}
      {insets.bottom > 0 && <div className="home-indicator" />}
    </SafeAreaFrameContext>
  );
}
