import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

const STATUSES = {
  waiting: {
    label: 'Not erased yet',
    icon: 'circle-outline',
    color: 'outline',
  },
  running: { label: 'Erasing…' },
  failed: { label: 'Not finished', icon: 'alert-circle', color: 'error' },
  done: { label: 'Erased', icon: 'check-circle', color: 'primary' },
};

/** One location that an erase clears, with its status. */
export default function EraseStepRow({ status, ...rowProps }) {
  const { colors } = useTheme();
  const { label, icon, color } = STATUSES[status];

  return (
    <ListRow
      subtitle={label}
      trailing={
        icon ? (
          <Icon name={icon} color={color} />
        ) : (
          <ActivityIndicator aria-hidden size={24} color={colors.primary} />
        )
      }
      {...rowProps}
    />
  );
}
