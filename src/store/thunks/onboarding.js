import { getWeekday } from '../../domain/dates';
import { disclaimerAccepted } from '../slices/deviceSlice';
import { selectAllScans } from '../slices/scansSlice';
import { selectToday } from '../slices/sessionSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { selectAllTreatments } from '../slices/treatmentsSlice';

/**
 * Records the acceptance and defaults the scan weekday to today's, unless the
 * user has already been asked for one or restored one with a backup.
 */
export function acceptDisclaimer() {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const isNewUser =
      state.device.disclaimerAcceptedAt === null &&
      selectAllScans(state).length === 0 &&
      selectAllTreatments(state).length === 0;

    if (isNewUser) {
      dispatch(
        settingsChanged({ scanWeekday: getWeekday(selectToday(state)) }),
      );
    }
    dispatch(disclaimerAccepted(clock.getNow().toISOString()));
  };
}
