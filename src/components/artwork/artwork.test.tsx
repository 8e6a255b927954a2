import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { ClipPath, G, Path, Svg } from 'react-native-svg';
import { COAT_PALETTES } from '../../domain/artwork/coats';
import { listMouthShapes } from '../../domain/artwork/mouthShapes';
import { COATS } from '../../types/cat';
import { MOODS } from '../../types/session';
import { STICKER_KEYS } from '../../types/sticker';
import { CatFace } from './CatFace';
import { SittingCat } from './SittingCat';
import { StickerBadge } from './StickerBadge';
import { ToyIcon } from './ToyIcon';

const GRAY_PATTERN = /^rgb\((\d+), \1, \1\)$/;
const MAX_FACE_PATH_COUNT = 15;

function getPropValues(type, propName, root = screen.UNSAFE_root) {
  return root
    .findAllByType(type)
    .map(element => element.props[propName])
    .filter(Boolean);
}

function getRenderedColors() {
  return [...getPropValues(Path, 'fill'), ...getPropValues(Path, 'stroke')].filter(
    paint => paint !== 'none',
  );
}

it.each([
  ['CatFace', <CatFace coat="tabby" size={40} />],
  ['SittingCat', <SittingCat coat="tabby" size={40} />],
  ['ToyIcon', <ToyIcon toy="wand" size={40} />],
  ['StickerBadge', <StickerBadge stickerKey="nightOwl" size={40} />],
])('hides %s from screen readers', (_name, element) => {
  render(element);

  expect(isHiddenFromAccessibility(screen.UNSAFE_getByType(Svg))).toBe(true);
});

describe('CatFace', () => {
  it('draws a different face for each expression', () => {
    const expressions = ['neutral', ...MOODS];

    const faces = expressions.map(expression => {
      render(<CatFace coat="tabby" expression={expression} size={40} />);
      return getPropValues(Path, 'd').join();
    });

    expect(new Set(faces).size).toBe(expressions.length);
  });

  it('clips each instance with its own clip id', () => {
    render(
      <>
        <CatFace coat="calico" size={40} />
        <CatFace coat="calico" size={40} />
      </>,
    );

    const [firstId, secondId] = getPropValues(ClipPath, 'id');
    expect(firstId).not.toBe(secondId);
    expect(getPropValues(G, 'clipPath')).toEqual([`url(#${firstId})`, `url(#${secondId})`]);
  });

  it.each(COATS)(`draws the %s coat with at most ${MAX_FACE_PATH_COUNT} paths`, coat => {
    render(<CatFace coat={coat} expression="zoomies" size={40} />);

    expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(MAX_FACE_PATH_COUNT);
  });
});

describe('SittingCat', () => {
  it('shows the irises by default', () => {
    render(<SittingCat coat="ginger" size={120} />);

    expect(getRenderedColors()).toContain(COAT_PALETTES.ginger.iris);
  });

  it('hides the irises while blinking', () => {
    render(<SittingCat coat="ginger" size={120} isBlinking />);

    expect(getRenderedColors()).not.toContain(COAT_PALETTES.ginger.iris);
  });

  it('keeps the mouth of its expression while blinking', () => {
    const expectedPaths = listMouthShapes('openSmile', COAT_PALETTES.ginger.mouth).map(
      ({ d }) => d,
    );

    render(<SittingCat coat="ginger" expression="zoomies" size={120} isBlinking />);

    expect(getPropValues(Path, 'd')).toEqual(expect.arrayContaining(expectedPaths));
  });
});

describe('StickerBadge', () => {
  it('draws in color by default', () => {
    render(<StickerBadge stickerKey="nightOwl" size={96} />);

    expect(getRenderedColors()).toContain(COAT_PALETTES.grey.iris);
  });

  it.each(STICKER_KEYS)('draws %s only in gray when locked', stickerKey => {
    render(<StickerBadge stickerKey={stickerKey} size={96} isLocked />);

    expect(getRenderedColors().filter(color => !GRAY_PATTERN.test(color))).toEqual([]);
  });
});
