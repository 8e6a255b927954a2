/** `name` is the control's whole accessible name, or a regular expression. */
export const getControl = (page, role, name) => page.getByRole(role, { name, exact: true });

export const pressControl = (page, role, name) => getControl(page, role, name).click();

export const pressButton = (page, name) => pressControl(page, 'button', name);

export const openTab = (page, name) => pressControl(page, 'tab', name);

export const enterText = (page, label, text) => getControl(page, 'textbox', label).fill(text);

export const chooseOption = (page, label, optionLabel) =>
  getControl(page, 'combobox', new RegExp(`^${label},`)).selectOption({ label: optionLabel });

/** Sets a date field to a `YYYY-MM-DD` value or a time field to an `HH:mm` value. */
export async function chooseDateOrTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label},`));
  await enterText(page, label, value);
  await pressButton(page, 'Done');
}

export async function chooseLibraryPhoto(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (
    await fileChooser
  ).setFiles('ios/Pouncebook/Images.xcassets/AppIcon.appiconset/default.png');
}

export function scrollToEnd(page) {
  return page.locator('div').evaluateAll(elements => {
    for (const element of elements.filter(other => getComputedStyle(other).overflowY === 'auto')) {
      element.scrollTop = element.scrollHeight;
    }
  });
}

export async function openExportScreen(page) {
  await openTab(page, 'Diary');
  await pressButton(page, 'Export journal');
}
