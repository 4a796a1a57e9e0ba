import { isCaptureStale } from '../../domain/scan/scanRecovery';
import { buildEarlyScanWarning } from '../../domain/scan/scanStart';
import { selectAllScans, selectScanById } from '../slices/scansSlice';
import { selectToday } from '../slices/sessionSlice';
import { selectSettings } from '../slices/settingsSlice';

/**
 * What the user has to read before the camera opens for `scanId`, or null.
 *
 * @returns {?{type: 'staleScan' | 'earlyScan' | 'photoTips', details?: object}}
 */
export function selectCapturePrompt(state, scanId, now) {
  const scan = selectScanById(state, scanId);
  if (scan) {
    return isCaptureStale(scan, now)
      ? { type: 'staleScan', details: { scanId } }
      : null;
  }
  const scans = selectAllScans(state);
  if (scans.length === 0) {
    return { type: 'photoTips' };
  }
  const warning = buildEarlyScanWarning({
    scans,
    scanWeekday: selectSettings(state).scanWeekday,
    today: selectToday(state),
  });
  return warning && { type: 'earlyScan', details: { warning } };
}
