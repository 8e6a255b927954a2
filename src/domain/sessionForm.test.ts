import { buildSession, TIME_ZONE, toInstant } from '../../test/support/builders';
import { getFieldError } from './inputSchemas';
import { buildDefaultValues, createSessionFormSchema, moveSessionStart } from './sessionForm';
import { groupSessionsByMonth } from './sessionsByMonth';

describe('the session form at 12:00', () => {
  function validateField(fieldName, value) {
    const session = buildSession('2027-03-01T12:00');
    const values = { ...session, catIds: ['miso'], durationMin: '10', [fieldName]: value };
    const { error } = createSessionFormSchema(Date.parse(session.startAt)).safeParse(values);
    return getFieldError(error, fieldName);
  }

  it('accepts a start at 12:05', () => {
    expect(validateField('startAt', toInstant('2027-03-01T12:05'))).toBeUndefined();
  });

  it('rejects a start at 12:06', () => {
    expect(validateField('startAt', toInstant('2027-03-01T12:06'))).toMatch(/in the future/);
  });

  it('requires a cat', () => {
    expect(validateField('catIds', [])).toBe('Choose who played.');
  });
});

describe('buildDefaultValues', () => {
  const sessionsByMonth = groupSessionsByMonth([
    buildSession('2027-03-01T09:00', { durationMin: 25, toy: 'ball', mood: 'meh', note: 'Slow' }),
    buildSession('2027-02-01T09:00', { durationMin: 5, toy: 'laser' }),
  ]);

  it('starts a cat’s first session with 10 minutes, the wand and Happy', () => {
    expect(buildDefaultValues(sessionsByMonth, 'otto')).toEqual({
      durationMin: '10',
      toy: 'wand',
      mood: 'happy',
      note: '',
    });
  });

  it('repeats only the duration and toy of the cat’s last session', () => {
    expect(buildDefaultValues(sessionsByMonth, 'miso')).toEqual({
      durationMin: '25',
      toy: 'ball',
      mood: 'happy',
      note: '',
    });
  });

  it('takes a timer result of exactly 180 minutes', () => {
    const values = buildDefaultValues(sessionsByMonth, 'miso', {
      durationMin: 180,
      toy: 'feather',
    });

    expect(values).toMatchObject({ durationMin: '180', toy: 'feather' });
  });
});

describe('moveSessionStart', () => {
  it('follows a clock change between the two dates', () => {
    const start = moveSessionStart(buildSession('2027-03-15T09:00'), '2027-03-13T09:00', TIME_ZONE);

    expect(start.startAt).toBe('2027-03-13T14:00:00.000Z');
  });

  it('keeps the UTC offset of a session that was logged in another time zone', () => {
    const start = moveSessionStart(
      buildSession('2027-03-18T21:30'),
      '2027-03-18T21:45',
      'Europe/London',
    );

    expect(start).toEqual({
      startAt: '2027-03-19T01:45:00.000Z',
      localStartAt: '2027-03-18T21:45',
    });
  });
});
