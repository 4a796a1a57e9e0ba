import { listDoseIndexes } from '../../domain/routine/treatmentSchedule';
import RowGroup from '../common/RowGroup';
import DoseRow from './DoseRow';

/** 0 for a day's first or only dose, 1 for the last of several. */
function getDayFraction({ checkIn, doseIndex }) {
  return doseIndex === 0 ? 0 : doseIndex / (checkIn.doseCount - 1);
}

/** Every dose of one date's `checkIns`, from morning to evening. */
export default function DoseList({ checkIns }) {
  const doses = checkIns
    .flatMap(checkIn =>
      listDoseIndexes(checkIn.doseCount).map(doseIndex => ({
        checkIn,
        doseIndex,
      })),
    )
    .sort((first, second) => getDayFraction(first) - getDayFraction(second));

  return (
    <RowGroup>
      {doses.map(({ checkIn, doseIndex }) => (
        <DoseRow
          key={`${checkIn.treatment.id}-${doseIndex}`}
          checkIn={checkIn}
          doseIndex={doseIndex}
        />
      ))}
    </RowGroup>
  );
}
