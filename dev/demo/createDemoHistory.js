import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  toInstant,
} from '../../src/domain/dates';
import {
  createPhoto,
  createScan,
  createState,
  createZoneResult,
} from '../../test/factories';
import { createJsonUrl } from '../preview/scenario';
import analyses from './analyses.json';
import { createDemoRoutine } from './createDemoRoutine';

// Equals PHOTO_SIZE in render_photos.py.
const PHOTO_SIZE = { width: 648, height: 864 };
const SCAN_TIMES = ['09:04', '08:41', '09:17', '09:02', '08:55'];
const NOTES_BY_WEEK = {
  8: 'Back from holiday',
  16: 'New bathroom light',
  24: 'Haircut, sides only',
};
const BACKUP_WEEK_NUMBER = 22;

function createZoneEntry(
  weekNumber,
  { zone, coverageMap, ...result },
  getPhotoUrl,
) {
  const photo = createPhoto({ ...PHOTO_SIZE, remoteHandle: null });
  const coverageMapPath = `coverage/${photo.id}.json`;
  const photoUrl = getPhotoUrl(
    `week-${String(weekNumber).padStart(2, '0')}-${zone}.jpg`,
  );
  return {
    zone,
    photo,
    result: createZoneResult({ ...result, coverageMapPath }),
    fileEntries: [
      [photo.path, photoUrl],
      [photo.thumbnailPath, photoUrl],
      [coverageMapPath, createJsonUrl(coverageMap)],
    ],
  };
}

function createScans(startDate, getPhotoUrl) {
  const scans = [];
  const fileEntries = [];
  analyses.forEach(({ zones, summary, modelVersion }, index) => {
    const weekNumber = index + 1;
    const localDate = addDays(startDate, index * DAYS_PER_WEEK);
    const entries = zones.map(analysis =>
      createZoneEntry(weekNumber, analysis, getPhotoUrl),
    );
    scans.push(
      createScan({
        localDate,
        takenAt: toInstant(
          localDate,
          SCAN_TIMES[index % SCAN_TIMES.length],
        ).toISOString(),
        photos: Object.fromEntries(
          entries.map(({ zone, photo }) => [zone, photo]),
        ),
        results: Object.fromEntries(
          entries.map(({ zone, result }) => [zone, result]),
        ),
        modelVersion,
        summary,
        comparedScanId: scans.at(-1)?.id ?? null,
        note: NOTES_BY_WEEK[weekNumber] ?? '',
      }),
    );
    fileEntries.push(...entries.flatMap(entry => entry.fileEntries));
  });
  return { scans, fileUrls: Object.fromEntries(fileEntries) };
}

/**
 * A Whorl Plus user with 26 weekly scans, whose next scan is due on `today`.
 *
 * @param {(fileName: string) => string} getPhotoUrl For a file in `photos/`.
 * @returns {import('../preview/scenario').Scenario}
 */
export function createDemoHistory(today, getPhotoUrl) {
  const startDate = addDays(today, -analyses.length * DAYS_PER_WEEK);
  const { scans, fileUrls } = createScans(startDate, getPhotoUrl);
  const installedAt = scans[0].takenAt;
  const state = createState({
    scans,
    ...createDemoRoutine(startDate, today),
    hasPlus: true,
    device: { createdAt: installedAt, disclaimerAcceptedAt: installedAt },
    settings: { scanWeekday: getWeekday(today) },
    backup: {
      lastBackupDate: scans[BACKUP_WEEK_NUMBER - 1].localDate,
      promptBaseScanCount: BACKUP_WEEK_NUMBER,
    },
  });
  return { state, fileUrls };
}
