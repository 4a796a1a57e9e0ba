import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { ALL_WEEKDAYS } from './treatmentSchedule';

export const TREATMENT_KINDS = [
  'topical',
  'oral',
  'procedure',
  'supplement',
  'other',
];
export const DOSES_PER_DAY_VALUES = [1, 2, 3];

const MAX_TEXT_LENGTH = 40;
// Anything but white space, zero-width characters and direction marks.
const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

/** One line of text. Its length is in graphemes, so an emoji counts once. */
const lineSchema = z
  .string()
  .overwrite(text => text.replace(/\s+/g, ' ').trim())
  .refine(
    text => countGraphemes(text) <= MAX_TEXT_LENGTH,
    `Use ${MAX_TEXT_LENGTH} characters or fewer.`,
  );

const weekdaysSchema = z
  .array(z.literal(ALL_WEEKDAYS))
  .overwrite(weekdays => [...new Set(weekdays)].sort());

const detailsShape = {
  name: lineSchema.regex(VISIBLE_CHARACTER, 'Enter a name.'),
  kind: z.enum(TREATMENT_KINDS),
  doseNote: lineSchema,
  startDate: z.iso.date(),
};

const scheduleSchema = z.object({
  fromDate: z.iso.date(),
  weekdays: weekdaysSchema,
  dosesPerDay: z.literal(DOSES_PER_DAY_VALUES),
});

/** The values that a user enters for a treatment. */
export const treatmentFormSchema = z.object({
  ...detailsShape,
  weekdays: weekdaysSchema.min(1, 'Choose at least one day.'),
  dosesPerDay: scheduleSchema.shape.dosesPerDay,
});

/** A stored treatment. */
export const treatmentSchema = z.object({
  id: z.string().min(1),
  ...detailsShape,
  schedules: z
    .array(scheduleSchema)
    .refine(
      schedules => schedules[0]?.weekdays.length > 0,
      'schedules[0].weekdays must not be empty',
    ),
  createdAt: z.iso.datetime(),
  archivedAt: z.iso.datetime().nullable(),
});

/** The stored check-ins, whose format `checkIns.js` describes. */
export const checkInsSchema = z.record(
  z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  z.record(z.string(), z.string().regex(/^[0-7]{1,31}$/)),
);
