import { kebabCase } from 'es-toolkit/string';
import type { Coat } from '../../types/cat';
import { COAT_PALETTES } from '../artwork/coats';
import { buildHeadShapes } from '../artwork/headShapes';
import type { ShapeData } from '../artwork/pathData';

function renderPath(shape: ShapeData): string {
  const attributes = Object.entries(shape)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${kebabCase(name)}="${value}"`);
  return `<path ${attributes.join(' ')}/>`;
}

/** Returns the avatar of `coat` as inline SVG. */
export function renderDrawnPortrait(coat: Coat): string {
  const palette = COAT_PALETTES[coat];
  const { outline, markings, features } = buildHeadShapes(palette, 'neutral');
  return `<svg class="portrait" viewBox="-10 -9 140 140" aria-hidden="true" style="background: ${palette.background}">
<clipPath id="head-${coat}">${renderPath(outline)}</clipPath>
<g fill="none" stroke-linecap="round" stroke-linejoin="round">
${renderPath(outline)}
<g clip-path="url(#head-${coat})">${markings.map(renderPath).join('')}</g>
${features.map(renderPath).join('')}
</g>
</svg>`;
}
