import { durationInputSchema, nameInputSchema, noteInputSchema } from './inputSchemas';

const getMessage = (schema, text) => schema.safeParse(text).error?.issues[0].message;

describe('a typed duration', () => {
  it.each([
    ['1', 1],
    ['180', 180],
    [' 15 ', 15],
    ['015', 15],
    ['１５', 15],
    ['١٥', 15],
    ['۹۰', 90],
  ])('of "%s" means %i minutes', (text, expectedMin) => {
    expect(durationInputSchema.parse(text)).toBe(expectedMin);
  });

  it.each(['1.5', '1,5', 'abc', '-5', '1e2', '1 5'])('of "%s" must be whole minutes', text => {
    expect(getMessage(durationInputSchema, text)).toBe('Use whole minutes, such as 15.');
  });

  it.each(['0', '181'])('of "%s" is out of range', text => {
    expect(getMessage(durationInputSchema, text)).toBe('Enter 1 to 180 minutes.');
  });

  it('is required', () => {
    expect(getMessage(durationInputSchema, ' ')).toBe('Enter how many minutes you played.');
  });
});

describe('a typed name', () => {
  it('has its whitespace trimmed and collapsed', () => {
    expect(nameInputSchema.parse(' Sir \n Miso\u00a0')).toBe('Sir Miso');
  });

  it('is required', () => {
    expect(getMessage(nameInputSchema, '  ')).toBe('Enter your cat’s name.');
  });

  it('counts an emoji as one character', () => {
    expect(nameInputSchema.parse('🐈‍⬛'.repeat(30))).toBe('🐈‍⬛'.repeat(30));
  });

  it('is rejected at 31 characters', () => {
    expect(getMessage(nameInputSchema, 'a'.repeat(31))).toMatch(/30 characters or fewer/);
  });
});

describe('a typed note', () => {
  it('is trimmed and keeps its line breaks', () => {
    expect(noteInputSchema.parse(' Leapt\n\nSlept \n')).toBe('Leapt\n\nSlept');
  });

  it('counts an emoji as one character', () => {
    expect(noteInputSchema.parse('🐈‍⬛'.repeat(500))).toBe('🐈‍⬛'.repeat(500));
  });

  it('is rejected at 501 characters', () => {
    expect(getMessage(noteInputSchema, 'a'.repeat(501))).toMatch(/500 characters or fewer/);
  });
});
