import { expect } from '@playwright/test';
import {
  EIGHT_CAT_RECORDS,
  LONGEST_NOTE,
  NEW_CAT_RECORDS,
  SCENARIO_TIME,
} from './scenarios/records';
import { test } from './support/test';
import { enterText, getControl, pressButton } from './support/userActions';

const KEYBOARD_HEIGHT = 253;

test.use({ viewport: { width: 320, height: 568 } });

/** A browser has no system text size, so this doubles every text, even those that a phone caps. */
function doubleTextSize(page) {
  return page.locator('[dir="auto"]').evaluateAll(elements => {
    const styles = elements.map(element => ({ ...getComputedStyle(element) }));
    elements.forEach((element, index) => {
      element.style.fontSize = `calc(2 * ${styles[index].fontSize})`;
      element.style.lineHeight = `calc(2 * ${styles[index].lineHeight})`;
    });
  });
}

/** Text in the horizontally scrolling cat switcher may lie outside the screen. */
function listClippedTexts(page) {
  return page
    .locator('[dir="auto"]:not([role="radiogroup"] *)')
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            element.scrollWidth > element.clientWidth + 1 ||
            element.getBoundingClientRect().right > innerWidth,
        )
        .map(element => element.textContent),
    );
}

test.describe('with the keyboard open on a 500-character note', () => {
  test.beforeEach(async ({ page, preview }) => {
    await preview.loadData(NEW_CAT_RECORDS);
    await pressButton(page, 'Log play');
    await enterText(page, 'Note', LONGEST_NOTE);
    await page.setViewportSize({ width: 320, height: 568 - KEYBOARD_HEIGHT });
  });

  test('the whole note field stays visible', async ({ page }) => {
    await expect(getControl(page, 'textbox', 'Note')).toBeInViewport({ ratio: 1 });
  });

  test('one press saves', async ({ page }) => {
    await pressButton(page, 'Save');

    await expect(page.getByText('10 min · 1 session')).toBeVisible();
  });
});

test.describe('with 200% text and 30-character names', () => {
  test.beforeEach(async ({ page, preview }) => {
    await preview.setTime(SCENARIO_TIME);
    await preview.loadData(EIGHT_CAT_RECORDS);
    await getControl(page, 'button', 'Log play').waitFor();
    await doubleTextSize(page);
  });

  test('no text on Today is clipped', async ({ page }) => {
    expect(await listClippedTexts(page)).toEqual([]);
  });

  test('Log play is reachable', async ({ page }) => {
    await pressButton(page, 'Log play');

    await expect(getControl(page, 'button', 'Save')).toBeInViewport();
  });
});
