import notifee, { type IOSNotificationCategory } from '@notifee/react-native';
import { uniq } from 'es-toolkit/array';
import PQueue from 'p-queue';
import type { ReminderNotification } from '../../types/services/notifications';
import { listReminderButtons, NUDGE_BUTTONS } from './actions';

const NUDGE_CATEGORY_ID = 'nudge';
const REMINDER_CATEGORY_PREFIX = 'reminder:';

/** iOS reads button titles from the category, so each `quickLogTitle` has its own. */
export function getCategoryId({ type, quickLogTitle }: ReminderNotification): string {
  return type === 'early' ? NUDGE_CATEGORY_ID : `${REMINDER_CATEGORY_PREFIX}${quickLogTitle}`;
}

function buildCategory(categoryId: string): IOSNotificationCategory {
  const buttons =
    categoryId === NUDGE_CATEGORY_ID
      ? NUDGE_BUTTONS
      : listReminderButtons(categoryId.slice(REMINDER_CATEGORY_PREFIX.length));
  return {
    id: categoryId,
    actions: buttons.map(({ id, title, opensApp }) => ({ id, title, foreground: opensApp })),
  };
}

/**
 * `setNotificationCategories` replaces every category, including those that notifications from an
 * earlier launch still use. The registry only adds. It makes no native call on Android.
 */
export function createCategoryRegistry() {
  const queue = new PQueue({ concurrency: 1 });
  let registeredIds: string[] = [];

  async function addMissingCategory(categoryId: string): Promise<void> {
    if (registeredIds.includes(categoryId)) {
      return;
    }
    const storedCategories = await notifee.getNotificationCategories();
    const categoryIds = uniq([
      ...storedCategories.map(({ id }) => id),
      ...registeredIds,
      categoryId,
    ]);
    // Stored categories are rebuilt from their ids. Notifee returns each action with
    // `input: false`, and turns an action with any `input` value into a text field.
    await notifee.setNotificationCategories(categoryIds.map(buildCategory));
    registeredIds = categoryIds;
  }

  return {
    registerCategory: (categoryId: string) => queue.add(() => addMissingCategory(categoryId)),
  };
}
