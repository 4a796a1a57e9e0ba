import { createSelector } from '@reduxjs/toolkit';
import { buildChartData } from '../../domain/history/chartData';
import {
  assessLongTermChange,
  listTrendScans,
} from '../../domain/history/longTermChange';
import { filterByRange } from '../../domain/history/periods';
import { calculateUsualVariation } from '../../domain/history/usualVariation';
import { listTreatmentEvents } from '../../domain/routine/treatmentEvents';
import { mapZones } from '../../domain/zones';
import { selectToday } from '../slices/sessionSlice';
import { selectAllTreatments } from '../slices/treatmentsSlice';
import { selectScoredScans } from './scans';

export const selectRange = (_state, range) => range;

const selectTreatmentEvents = createSelector(
  [selectAllTreatments],
  listTreatmentEvents,
);

export const selectTrendScans = createSelector(
  [selectScoredScans],
  listTrendScans,
);

export const selectLongTermChange = createSelector(
  [selectScoredScans, selectTreatmentEvents, selectRange, selectToday],
  (scoredScans, treatmentEvents, range, today) =>
    assessLongTermChange({ scoredScans, treatmentEvents, range, today }),
);

/** Covers the latest 52 weeks, so that an old gain cannot hide a recent loss. */
export const selectRecentChange = state => selectLongTermChange(state, '1y');

/** Per zone, the weekly change in points that is still usual; null until known. */
export const selectUsualVariation = createSelector(
  [selectRecentChange],
  ({ scans }) => {
    const variation = calculateUsualVariation(scans);
    return mapZones(zone => variation?.[zone].weeklyChange ?? null);
  },
);

/** Null when the range has no scan. */
export const selectChartData = createSelector(
  [selectScoredScans, selectTreatmentEvents, selectRange, selectToday],
  (scoredScans, treatmentEvents, range, today) => {
    const scans = filterByRange(scoredScans, range, today);
    if (scans.length === 0) {
      return null;
    }
    return buildChartData(scans, filterByRange(treatmentEvents, range, today));
  },
);
