import { z } from 'zod';
import { checkInsSchema, treatmentSchema } from './routine/treatmentSchema';
import { ZONES } from './zones';

const zoneSchema = z.enum(ZONES);
const countSchema = z.int().nonnegative();
const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

// IDs and paths become file names, so neither may leave its directory.
const idSchema = z.string().regex(/^[a-z\d-]+$/i);
const photoSchema = z.object({
  id: idSchema,
  path: z.string().regex(/^photos\/[\w-]+\.jpg$/),
  thumbnailPath: z.string().regex(/^thumbnails\/[\w-]+\.jpg$/),
  width: z.int().positive(),
  height: z.int().positive(),
});

const zoneResultSchema = z.object({
  score: z.int().min(0).max(100),
  observations: z.array(z.string()),
  headBoundingBox: z
    .object({
      x: z.number(),
      y: z.number(),
      width: z.number(),
      height: z.number(),
    })
    .nullable(),
  coverageMapPath: z
    .string()
    .regex(/^coverage\/[\w-]+\.json$/)
    .nullable(),
  isLessReliable: z.boolean(),
});

const failureSchema = z.object({
  reason: z.enum([
    'invalid_response',
    'timeout',
    'busy',
    'refused',
    'server_error',
    'photo_unusable',
    'photo_missing',
  ]),
  zone: zoneSchema.nullable(),
  rejectionReason: z.string().nullable(),
  retryAt: z.iso.datetime().nullable(),
});

const scanSchema = z
  .object({
    id: idSchema,
    takenAt: z.iso.datetime(),
    localDate: z.iso.date(),
    status: z.enum(['capturing', 'pending', 'analysing', 'complete', 'failed']),
    attempts: countSchema,
    failure: failureSchema.nullable(),
    photos: z.partialRecord(
      zoneSchema,
      photoSchema.extend({ remoteHandle: z.string().nullable() }),
    ),
    rejectionCounts: z.partialRecord(zoneSchema, countSchema),
    skipQualityCheckZones: z.array(zoneSchema),
    results: z.record(zoneSchema, zoneResultSchema).nullable(),
    modelVersion: z.string().nullable(),
    summary: z.string().nullable(),
    comparedScanId: idSchema.nullable(),
    note: z.string(),
    isExcluded: z.boolean(),
    startsHairstyle: z.boolean(),
  })
  .refine(
    scan =>
      scan.status === 'capturing' || ZONES.every(zone => scan.photos[zone]),
    'photos must have every zone unless status is "capturing"',
  )
  .refine(
    scan => scan.status !== 'complete' || scan.results !== null,
    'results must be set when status is "complete"',
  )
  .refine(
    scan => scan.status !== 'failed' || scan.failure !== null,
    'failure must be set when status is "failed"',
  );

const settingsSchema = z.object({
  scanWeekday: z.int().min(0).max(6),
  scanReminderTime: timeSchema,
  dailyReminderTime: timeSchema,
  scanReminderOn: z.boolean(),
  dailyReminderOn: z.boolean(),
  capture: z.record(
    zoneSchema,
    z.object({ lens: z.enum(['front', 'back']), timerSeconds: countSchema }),
  ),
  overlaySource: z.enum(['previous', 'baseline']),
});

function createEntityListSchema(entitySchema) {
  return z
    .array(entitySchema)
    .refine(
      entities =>
        new Set(entities.map(({ id }) => id)).size === entities.length,
      'id must be unique',
    );
}

/** The data of a backup file. */
export const historySchema = z.object({
  settings: settingsSchema,
  scans: createEntityListSchema(scanSchema),
  treatments: createEntityListSchema(treatmentSchema),
  checkIns: checkInsSchema,
  importedPhotos: createEntityListSchema(
    photoSchema.extend({ zone: zoneSchema, localDate: z.iso.date() }),
  ),
});
