import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  DOSE_NAMES,
  joinDetails,
  TREATMENT_KIND_DETAILS,
} from '../../content/routine';
import { isSameCheckIn } from '../../domain/routine/routineDay';
import { selectToday } from '../../store/slices/sessionSlice';
import { recordDoses } from '../../store/thunks/routine';
import { toggleNumber } from '../../utils/toggleNumber';
import ListRow from '../common/ListRow';
import CheckMark from './CheckMark';

/** One dose of a check-in: a checkbox, or a plain row on a future date. */
function DoseRow({ checkIn, doseIndex }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const { treatment, localDate, doseCount, takenDoseIndexes } = checkIn;
  const { icon, label: kindLabel } = TREATMENT_KIND_DETAILS[treatment.kind];
  const doseName = DOSE_NAMES[doseCount][doseIndex];
  const subtitle = joinDetails([doseName, treatment.doseNote]) || kindLabel;
  const isTaken = takenDoseIndexes.includes(doseIndex);

  function toggleDose() {
    dispatch(recordDoses(checkIn, toggleNumber(takenDoseIndexes, doseIndex)));
  }

  if (localDate > today) {
    return <ListRow icon={icon} title={treatment.name} subtitle={subtitle} />;
  }
  return (
    <ListRow
      role="checkbox"
      aria-label={`${treatment.name}, ${subtitle}`}
      aria-checked={isTaken}
      icon={icon}
      title={treatment.name}
      subtitle={subtitle}
      trailing={<CheckMark fraction={isTaken ? 1 : 0} />}
      onPress={toggleDose}
    />
  );
}

// A check-in rebuilds every `checkIn` of the day, but changes only one.
export default memo(
  DoseRow,
  (previous, next) =>
    previous.doseIndex === next.doseIndex &&
    isSameCheckIn(previous.checkIn, next.checkIn),
);
