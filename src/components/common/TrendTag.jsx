import { TREND_LABELS } from '../../content/labels';
import { formatDelta } from '../../utils/format';
import Tag from './Tag';

const TREND_STYLES = {
  improving: { icon: 'arrow-top-right', tone: 'primary' },
  steady: { icon: 'arrow-right', tone: 'neutral' },
  losing: { icon: 'arrow-bottom-right', tone: 'warning' },
};

/** An arrow, a delta and the trend's name. With `isCompact`, the caller shows the name. */
export default function TrendTag({ trend, delta, isCompact = false }) {
  const deltaText = formatDelta(delta);
  const label = isCompact ? deltaText : `${deltaText} ${TREND_LABELS[trend]}`;

  return <Tag label={label} {...TREND_STYLES[trend]} />;
}
