import { screen } from '@testing-library/react-native';
import { buildSlot } from '../support/builders';
import { launchApp, resumeApp } from '../support/launchApp';
import { pressButton } from '../support/userActions';

const NO_RESTRICTIONS = { blockedSounds: [], exactAlarmsAllowed: true, batteryOptimized: false };

/** Returns to the app from Android's settings with `restrictions` in force. */
async function resumeWithRestrictions(services, restrictions) {
  services.systemSettings.setDeliveryRestrictions({ ...NO_RESTRICTIONS, ...restrictions });
  await resumeApp(services);
}

describe('onboarding', () => {
  async function requestPermission() {
    await pressButton('Get started');
    await pressButton('Allow notifications');
  }

  it('asks for permission and then leads to Add Cat', async () => {
    const { notifications } = await launchApp({ isFreshInstall: true });

    await requestPermission();

    expect(await notifications.getPermission()).toBe('granted');
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  it('leaves a banner that links to system settings when permission is refused', async () => {
    const { notifications, systemSettings } = await launchApp({ isFreshInstall: true });
    notifications.setPromptResult('denied');

    await requestPermission();
    await pressButton('Back');
    await pressButton('Open notification settings');

    expect(systemSettings.openedPages).toEqual(['notifications']);
  });

  it('leaves a banner that shows the system prompt when it is skipped', async () => {
    const { notifications } = await launchApp({ isFreshInstall: true });

    await pressButton('Skip');
    await pressButton('Turn on notifications');

    expect(await notifications.getPermission()).toBe('granted');
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  it('offers the exact-alarm setting where it is off, and continues once it is on', async () => {
    const services = await launchApp({ isFreshInstall: true });
    await resumeWithRestrictions(services, { exactAlarmsAllowed: false });

    await requestPermission();
    await pressButton('Open the setting');
    await resumeWithRestrictions(services, { exactAlarmsAllowed: true });
    await pressButton('Continue');

    expect(services.systemSettings.openedPages).toEqual(['exactAlarms']);
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });
});

describe('Check reminders', () => {
  async function launchAtCheck(options = { slots: [buildSlot('18:00')] }) {
    const services = await launchApp(options);
    await pressButton('Settings');
    await pressButton(/^Check reminders/);
    return services;
  }

  it('shows the date up to which reminders are scheduled', async () => {
    await launchAtCheck();

    expect(screen.getByText('Scheduled up to Sunday, 14 March')).toBeOnTheScreen();
  });

  it('says when nothing is scheduled', async () => {
    await launchAtCheck({ slots: [] });

    expect(screen.getByText('Nothing is scheduled')).toBeOnTheScreen();
  });

  it('sends a test reminder', async () => {
    const { notifications } = await launchAtCheck();

    await pressButton('Send a test reminder');

    expect(notifications.listDelivered()).toMatchObject([{ title: 'This is a test reminder' }]);
  });

  it('opens the system page that fixes each problem', async () => {
    const services = await launchAtCheck();
    services.notifications.setPermission('denied');
    await resumeWithRestrictions(services, {
      blockedSounds: ['purr'],
      exactAlarmsAllowed: false,
      batteryOptimized: true,
    });

    await pressButton('Allow notifications');
    await pressButton('Unblock Purr');
    await pressButton('Allow exact alarms');
    await pressButton('Open battery settings');

    expect(services.systemSettings.openedPages).toEqual([
      'notifications',
      'notifications/purr',
      'exactAlarms',
      'battery',
    ]);
  });

  it('clears a problem that was fixed in system settings', async () => {
    const services = await launchAtCheck();
    services.notifications.setPermission('denied');
    await resumeWithRestrictions(services, { exactAlarmsAllowed: false });

    services.notifications.setPermission('granted');
    await resumeWithRestrictions(services, { exactAlarmsAllowed: true });

    expect(screen.getByText('All good')).toBeOnTheScreen();
  });
});
