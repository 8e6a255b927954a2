import { installNativeModule } from './installNativeModule';

export const localizeModule = installNativeModule('RNLocalize', {
  getCountry: () => 'US',
  getTimeZone: () => 'America/New_York',
  uses24HourClock: () => false,
});
