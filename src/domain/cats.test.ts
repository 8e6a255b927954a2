import { buildCat } from '../../test/support/builders';
import { summarizeCatNames } from './cats';

describe('summarizeCatNames', () => {
  it.each([
    [['Miso'], 'Miso'],
    [['Miso', 'Otto'], 'Miso and Otto'],
    [['Miso', 'Otto', 'Fig'], 'Miso, Otto and Fig'],
    [['Miso', 'Otto', 'Fig', 'Bean'], 'Miso and 3 others'],
  ])('formats %j as "%s"', (names, expectedText) => {
    expect(summarizeCatNames(names.map(name => buildCat(name)))).toBe(expectedText);
  });
});
