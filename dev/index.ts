import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import boldFontUrl from '../src/assets/fonts/Nunito-Bold.ttf';
import extraBoldFontUrl from '../src/assets/fonts/Nunito-ExtraBold.ttf';
import semiBoldFontUrl from '../src/assets/fonts/Nunito-SemiBold.ttf';
import { FONTS } from '../src/constants/theme';
import 'expo';
import './preview/layout.css';

async function loadFont(family: string, url: string) {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
}

async function loadPreview() {
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    loadFont(FONTS.semiBold, semiBoldFontUrl),
    loadFont(FONTS.bold, boldFontUrl),
    loadFont(FONTS.extraBold, extraBoldFontUrl),
  ]);
  // Skia reads CanvasKit at import time, so the app cannot be imported statically.
  const { startPreview } = await import('./preview/startPreview');
  await startPreview();
}

loadPreview();
