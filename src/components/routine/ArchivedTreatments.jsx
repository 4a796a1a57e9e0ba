import { useDispatch, useSelector } from 'react-redux';
import { describeTreatment } from '../../content/routine';
import { selectArchivedTreatments } from '../../store/selectors/routine';
import { restoreTreatment } from '../../store/thunks/routine';
import ListRow from '../common/ListRow';
import PillButton from '../common/PillButton';
import RowGroup from '../common/RowGroup';
import SectionHeader from '../common/SectionHeader';

/** The archived treatments, each with a way back into the routine. */
export default function ArchivedTreatments() {
  const dispatch = useDispatch();
  const treatments = useSelector(selectArchivedTreatments);

  if (treatments.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Archived" />
      <RowGroup>
        {treatments.map(treatment => (
          <ListRow
            key={treatment.id}
            title={treatment.name}
            subtitle={describeTreatment(treatment)}
            trailing={
              <PillButton
                label="Restore"
                aria-label={`Restore ${treatment.name}`}
                onPress={() => dispatch(restoreTreatment(treatment.id))}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
