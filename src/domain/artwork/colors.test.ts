import { convertToGrayscale } from './colors';

describe('convertToGrayscale', () => {
  it.each([
    ['#000000', 'rgb(0, 0, 0)'],
    ['#808080', 'rgb(128, 128, 128)'],
    ['#FFFFFF', 'rgb(255, 255, 255)'],
  ])('preserves the gray %s', (color, expected) => {
    expect(convertToGrayscale(color)).toBe(expected);
  });

  it.each([
    ['#FF0000', 'rgb(54, 54, 54)'],
    ['#00FF00', 'rgb(182, 182, 182)'],
    ['#0000FF', 'rgb(18, 18, 18)'],
  ])('weights the primary %s by its perceived brightness', (color, expected) => {
    expect(convertToGrayscale(color)).toBe(expected);
  });
});
