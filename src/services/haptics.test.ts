import { hapticsModule } from '../../test/nativeModules/haptics';
import { describeOnPlatform } from '../../test/nativeModules/platforms';
import { haptics } from './haptics';

describeOnPlatform('ios', () => {
  it('plays the selection feedback', () => {
    haptics.playSelection();

    expect(hapticsModule.selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('plays the success feedback', () => {
    haptics.playSuccess();

    expect(hapticsModule.notificationAsync).toHaveBeenCalledWith('success');
  });
});

describeOnPlatform('android', () => {
  it('plays a selection as the system clock-tick effect', () => {
    haptics.playSelection();

    expect(hapticsModule.performHapticsAsync).toHaveBeenCalledWith('clock-tick');
  });

  it('plays a success as the system long-press effect', () => {
    haptics.playSuccess();

    expect(hapticsModule.performHapticsAsync).toHaveBeenCalledWith('long-press');
  });
});
