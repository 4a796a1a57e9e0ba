import { getWeekday } from '../../domain/dates';
import { disclaimerAccepted } from '../slices/deviceSlice';
import { selectToday } from '../slices/sessionSlice';
import { settingsChanged } from '../slices/settingsSlice';

/** Records the acceptance. The first one also defaults the scan weekday to today's. */
export const acceptDisclaimer =
  () =>
  (dispatch, getState, { clock }) => {
    if (getState().device.disclaimerAcceptedAt === null) {
      const scanWeekday = getWeekday(selectToday(getState()));
      dispatch(settingsChanged({ scanWeekday }));
    }
    dispatch(disclaimerAccepted(clock.getNow().toISOString()));
  };
