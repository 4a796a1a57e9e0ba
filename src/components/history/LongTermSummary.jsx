import { useSelector } from 'react-redux';
import { selectRecentChange } from '../../store/selectors/trend';
import LongTermAnswer from './LongTermAnswer';

/** The long-term answer for the latest 52 weeks, for Home's hero card. */
export default function LongTermSummary() {
  return <LongTermAnswer change={useSelector(selectRecentChange)} />;
}
