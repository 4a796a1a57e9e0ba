import { ActivityIndicator } from 'react-native-paper';
import { ZONE_LABELS } from '../../content/labels';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Typography from '../common/Typography';

const INDICATORS = {
  done: <Icon name="check-circle" color="primary" />,
  active: <ActivityIndicator aria-hidden size={24} />,
  waiting: <Icon name="circle-outline" color="outline" />,
};

/** One zone's `status`, worded by `labels[status]`. */
export default function ZoneProgressRow({ zone, status, labels }) {
  return (
    <ListRow
      accessible
      leading={INDICATORS[status]}
      title={ZONE_LABELS[zone]}
      trailing={
        <Typography
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.2}
        >
          {labels[status]}
        </Typography>
      }
    />
  );
}
