import type { DeliveryRestrictions, SystemSettings } from '../../src/types/services/notifications';

export interface FakeSystemSettings extends SystemSettings {
  /** Each is `app`, `notifications`, `notifications/<sound>`, `exactAlarms` or `battery`. */
  openedPages: string[];
  setDeliveryRestrictions(restrictions: DeliveryRestrictions | null): void;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const openedPages: string[] = [];
  let deliveryRestrictions: DeliveryRestrictions | null = null;

  async function openPage(page: string) {
    openedPages.push(page);
  }

  return {
    getDeliveryRestrictions: async () => deliveryRestrictions,
    openAppSettings: () => openPage('app'),
    openNotificationSettings: sound => openPage(sound ? `notifications/${sound}` : 'notifications'),
    openExactAlarmSettings: () => openPage('exactAlarms'),
    openBatterySettings: () => openPage('battery'),

    openedPages,
    setDeliveryRestrictions(restrictions) {
      deliveryRestrictions = restrictions;
    },
  };
}
