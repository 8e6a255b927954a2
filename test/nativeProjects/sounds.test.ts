import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { ANDROID_SOUND_RESOURCES, IOS_SOUND_FILES } from '../../src/services/notificationAssets';
import { SOUNDS } from '../../src/types/reminder';
import { ANDROID_RESOURCES, IOS_APP } from './projectFiles';

const MAX_SAMPLE_VALUE = 32767;

describe.each(SOUNDS)('the %s sound', sound => {
  const file = readFileSync(`${IOS_APP}/Sounds/${IOS_SOUND_FILES[sound]}`);
  const wav = new WaveFile(file);
  const samples = wav.getSamples();

  it('is identical on both platforms', () => {
    const androidPath = `${ANDROID_RESOURCES}/raw/${ANDROID_SOUND_RESOURCES[sound]}.wav`;

    expect(readFileSync(androidPath).equals(file)).toBe(true);
  });

  it('lasts 1 to 3 seconds', () => {
    const durationSeconds = samples.length / wav.fmt.sampleRate;

    expect(durationSeconds).toBeGreaterThanOrEqual(1);
    expect(durationSeconds).toBeLessThanOrEqual(3);
  });

  it('starts and ends at zero amplitude', () => {
    expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
  });

  it('does not clip', () => {
    expect(samples.filter(sample => Math.abs(sample) >= MAX_SAMPLE_VALUE)).toHaveLength(0);
  });
});
