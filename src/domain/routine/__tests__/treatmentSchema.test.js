import {
  createArchivedTreatment,
  createTreatment,
  createTreatmentValues,
} from '../../../../test/routineFactories';
import {
  checkInsSchema,
  treatmentFormSchema,
  treatmentSchema,
} from '../treatmentSchema';

const parseValues = overrides =>
  treatmentFormSchema.safeParse(createTreatmentValues(overrides));

const getErrorMessage = overrides =>
  parseValues(overrides).error?.issues[0].message;

describe('treatmentFormSchema', () => {
  test.each(['ミノキシジル', 'زيت إكليل الجبل', 'भृंगराज तेल', 'Sérum 5%', '💊'])(
    'keeps the name %s as typed',
    name => {
      expect(parseValues({ name }).data.name).toBe(name);
    },
  );

  test('removes the spaces around a name', () => {
    expect(parseValues({ name: '\u3000 Serum\u00A0' }).data.name).toBe('Serum');
  });

  test('joins the lines of a pasted name', () => {
    expect(parseValues({ name: 'Night\r\nserum' }).data.name).toBe(
      'Night serum',
    );
  });

  test.each([
    ['is empty', ''],
    ['has only spaces', '   '],
    ['has only invisible characters', '\u200B\u200E'],
  ])('refuses a name that %s', (_description, name) => {
    expect(getErrorMessage({ name })).toBe('Enter a name.');
  });

  test.each(['a', 'e\u0301', '👩🏽‍⚕️'])(
    'counts %s as one of 40 characters',
    character => {
      expect(parseValues({ name: character.repeat(40) }).success).toBe(true);
    },
  );

  test('refuses a name of 41 characters', () => {
    expect(getErrorMessage({ name: 'a'.repeat(41) })).toBe(
      'Use 40 characters or fewer.',
    );
  });

  test('asks for at least one weekday', () => {
    expect(getErrorMessage({ weekdays: [] })).toBe('Choose at least one day.');
  });

  test.each([0, 4])('refuses %i doses a day', dosesPerDay => {
    expect(parseValues({ dosesPerDay }).success).toBe(false);
  });
});

describe('treatmentSchema', () => {
  test('accepts an archived treatment unchanged', () => {
    const treatment = createArchivedTreatment({ stopDate: '2027-01-05' });

    expect(treatmentSchema.parse(treatment)).toEqual(treatment);
  });

  test('refuses a treatment without a schedule', () => {
    const treatment = createTreatment({ schedules: [] });

    expect(treatmentSchema.safeParse(treatment).success).toBe(false);
  });
});

describe('checkInsSchema', () => {
  test('accepts monthly logs unchanged', () => {
    const checkIns = { '2027-01': { serum: '0137' }, '2027-02': {} };

    expect(checkInsSchema.parse(checkIns)).toEqual(checkIns);
  });

  test('refuses a digit that is no sum of doses', () => {
    const checkIns = { '2027-01': { serum: '8' } };

    expect(checkInsSchema.safeParse(checkIns).success).toBe(false);
  });
});
