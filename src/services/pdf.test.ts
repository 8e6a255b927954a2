import { htmlToPdfModule } from '../../test/nativeModules/documents';
import { readAllFiles } from '../../test/nativeModules/fileSystem';
import { localizeModule } from '../../test/nativeModules/localize';
import { createPdf } from './pdf';

const getConversionOptions = () => htmlToPdfModule.convert.mock.lastCall[0];

afterEach(() => {
  jest.useRealTimers();
});

it('leaves the PDF at outputPath and nowhere else', async () => {
  await createPdf('<p>Miso</p>', '/app/cache/diary.pdf');

  expect(readAllFiles()).toEqual({ '/app/cache/diary.pdf': '<p>Miso</p>' });
});

it.each([
  ['US', { width: 612, height: 792 }],
  ['GB', { width: 595, height: 842 }],
])('uses the paper size of the country %s', async (country, expectedSize) => {
  localizeModule.getCountry.mockReturnValue(country);

  await createPdf('<p>Miso</p>', '/app/cache/diary.pdf');

  expect(getConversionOptions()).toMatchObject(expectedSize);
});

it('prints on white pages with 14 mm margins', async () => {
  await createPdf('<p>Miso</p>', '/app/cache/diary.pdf');

  expect(getConversionOptions()).toMatchObject({ bgColor: '#FFFFFF', padding: 40 });
});

it('omits the directory option, which selects external storage', async () => {
  await createPdf('<p>Miso</p>', '/app/cache/diary.pdf');

  expect(getConversionOptions()).not.toHaveProperty('directory');
});

describe('when a conversion never settles', () => {
  let stalledResult;

  beforeEach(() => {
    jest.useFakeTimers();
    htmlToPdfModule.convert.mockReturnValueOnce(new Promise(() => {}));
    stalledResult = createPdf('first', '/app/cache/first.pdf').catch(error => error);
  });

  afterEach(() => jest.runAllTimersAsync());

  it('rejects it after one minute', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await stalledResult).toMatchObject({ name: 'TimeoutError' });
  });

  it('does not start the next conversion before the timeout', async () => {
    createPdf('second', '/app/cache/second.pdf');

    await jest.advanceTimersByTimeAsync(59_999);

    expect(htmlToPdfModule.convert).toHaveBeenCalledTimes(1);
  });

  it('runs the next conversion after the timeout', async () => {
    const result = createPdf('second', '/app/cache/second.pdf');

    await jest.advanceTimersByTimeAsync(60_000);
    await result;

    expect(readAllFiles()).toEqual({ '/app/cache/second.pdf': 'second' });
  });
});
