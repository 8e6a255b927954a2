import PQueue from 'p-queue';
import { generatePDF } from 'react-native-html-to-pdf';
import { getCountry } from 'react-native-localize';
import { MINUTE_MS } from '../constants/durations';
import { moveResultFile } from './files';

// Lengths are in points. Android reads them as integers.
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
/** 14 mm. Android ignores `padding` and takes the same margin from the HTML's `@page` rule. */
const PAGE_MARGIN = 40;

const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'VE'];

/** The default on iOS is beige. */
// eslint-disable-next-line no-restricted-syntax -- Paper is not a theme color.
const PAPER_COLOR = '#FFFFFF';

/** iOS never settles a conversion whose page fails to load. */
const CONVERSION_TIMEOUT_MS = MINUTE_MS;

/** During a conversion, a second call rejects on Android and discards the first promise on iOS. */
const conversionQueue = new PQueue({
  concurrency: 1,
  timeout: CONVERSION_TIMEOUT_MS,
  throwOnTimeout: true,
});

export function createPdf(html: string, outputPath: string): Promise<void> {
  return conversionQueue.add(async () => {
    // `directory` is omitted because on Android it selects external storage.
    const { filePath } = await generatePDF({
      html,
      ...(LETTER_COUNTRIES.includes(getCountry()) ? LETTER_SIZE : A4_SIZE),
      padding: PAGE_MARGIN,
      bgColor: PAPER_COLOR,
      shouldPrintBackgrounds: true,
    });
    await moveResultFile(filePath, outputPath);
  });
}
