import { createSelector } from '@reduxjs/toolkit';
import { min } from 'd3-array';
import { filterByRange, getRangeStartDate } from '../../domain/history/periods';
import { listPhotoEntries } from '../../domain/history/photoHistory';
import { listFirstAndLatest, listTreatmentCourses } from '../../domain/report';
import { mapZones } from '../../domain/zones';
import { selectAllImportedPhotos } from '../slices/importedPhotosSlice';
import { selectToday } from '../slices/sessionSlice';
import { selectRoutine } from './routine';
import { selectScoredScans } from './scans';
import { selectChartData, selectLongTermChange, selectRange } from './trend';

/** Everything that the report for a range shows. Null when the range has no photo. */
export const selectReport = createSelector(
  [
    selectScoredScans,
    selectAllImportedPhotos,
    selectRoutine,
    selectLongTermChange,
    selectChartData,
    selectRange,
    selectToday,
  ],
  (allScans, allImportedPhotos, routine, change, chartData, range, today) => {
    const scans = filterByRange(allScans, range, today);
    const importedPhotos = filterByRange(allImportedPhotos, range, today);
    if (scans.length === 0 && importedPhotos.length === 0) {
      return null;
    }
    const startDate = getRangeStartDate(range, today);

    return {
      today,
      startDate,
      firstPhotoDate: min(
        [...scans, ...importedPhotos],
        item => item.localDate,
      ),
      scans,
      hasEarlierImports: importedPhotos.length < allImportedPhotos.length,
      change,
      chartData,
      entriesByZone: mapZones(zone =>
        listFirstAndLatest(listPhotoEntries(scans, importedPhotos, zone)),
      ),
      courses: listTreatmentCourses(routine.treatments, startDate),
      checkIns: routine.checkIns,
      notedScans: scans.filter(scan => scan.note).reverse(),
    };
  },
);
