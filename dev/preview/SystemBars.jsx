import dayjs from 'dayjs';

// Drawn three times in white: the passes remove the screen's hue, invert its
// lightness and turn a light grey white, so the bars are legible on any screen.
const BLEND_MODES = ['saturation', 'difference', 'overlay'];

// A phone's status bar and home indicator.
export default function SystemBars({ insets, now }) {
  return BLEND_MODES.map(mixBlendMode => (
    <div key={mixBlendMode} aria-hidden>
      <div
        className="status-bar"
        data-time={dayjs(now).format('HH:mm')}
        style={{ height: insets.top, mixBlendMode }}
      >
        <svg width="52" height="12" fill="currentColor">
          <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50 4h2v4h-2z" />
          <rect x="26" width="23" height="12" rx="3.5" />
        </svg>
      </div>
      {insets.bottom > 0 && (
        <div className="home-indicator" style={{ mixBlendMode }} />
      )}
    </div>
  ));
}
