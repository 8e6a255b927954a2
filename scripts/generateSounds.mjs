// Synthesizes the reminder sounds and writes them to both native projects as 16-bit mono WAV.
import { mkdirSync, writeFileSync } from 'node:fs';
import { clamp, meanBy, range, sumBy } from 'es-toolkit';
import wavefile from 'wavefile';

const OUTPUT_DIRECTORIES = ['android/app/src/main/res/raw', 'ios/Pouncebook/Sounds'];
const SAMPLE_RATE_HZ = 44100;
const MAX_SAMPLE_VALUE = 32767;

// Times and durations are in seconds, frequencies in hertz and phases in cycles.

function getSine(phase) {
  return Math.sin(2 * Math.PI * phase);
}

/** A raised-cosine attack and release. Zero outside [0, duration], so no edge clicks. */
function getEnvelope(time, { duration, attack, release }) {
  const progress = clamp(Math.min(time / attack, (duration - time) / release), 0, 1);
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

function getFormantGain(frequency, centerFrequency, bandwidth) {
  return 1 / (1 + ((frequency - centerFrequency) / bandwidth) ** 2);
}

const CHIRP_CALLS = [
  { start: 0, duration: 0.34, startFrequency: 480, endFrequency: 860 },
  { start: 0.48, duration: 0.52, startFrequency: 520, endFrequency: 1080 },
];

/** A cat's greeting trill: a rolled onset that rises in pitch and opens into a vowel. */
function sampleChirpCall(time, { duration, startFrequency, endFrequency }) {
  const progress = time / duration;
  const frequencyRise = (endFrequency - startFrequency) * progress ** 2;
  // The phase is the integral of the quadratic frequency sweep.
  const phase = time * (startFrequency + frequencyRise / 3);
  const voice = sumBy(range(1, 8), harmonic => {
    const frequency = harmonic * (startFrequency + frequencyRise);
    const gain = getFormantGain(frequency, 900 + 1100 * progress, 900) / harmonic;
    return gain * getSine(harmonic * phase);
  });
  const trill = 1 - 0.48 * (1 - progress ** 2) * (1 + getSine(29 * time));
  return voice * trill * getEnvelope(time, { duration, attack: 0.03, release: 0.07 });
}

function sampleChirp(time) {
  return sumBy(CHIRP_CALLS, call => sampleChirpCall(time - call.start, call));
}

const PURR_BREATHS = [
  { start: 0, duration: 1.05, pulseRate: 25, formantFrequency: 480, gain: 1 },
  { start: 1.02, duration: 0.7, pulseRate: 28, formantFrequency: 620, gain: 0.7 },
  { start: 1.7, duration: 1.1, pulseRate: 24, formantFrequency: 460, gain: 1 },
];

/** Irregularly spaced partials from 180 Hz to 2.4 kHz, which sum to deterministic noise. */
const NOISE_PARTIALS = range(240).map(index => ({
  frequency: 180 + 9.3 * (index + getSine(Math.SQRT2 * index ** 2)),
  phase: Math.E * index ** 3,
}));

/** Pulses of noise. A phone speaker cannot play the pulse rate itself, so formants carry it. */
function samplePurrBreath(time, { duration, pulseRate, formantFrequency, gain }) {
  const noise = sumBy(NOISE_PARTIALS, ({ frequency, phase }) => {
    const partialGain =
      getFormantGain(frequency, formantFrequency, 200) + getFormantGain(frequency, 1200, 300) / 4;
    return partialGain * getSine(frequency * time + phase);
  });
  const pulse = ((1 + getSine(pulseRate * time)) / 2) ** 2;
  const envelope = getEnvelope(time, { duration, attack: 0.12, release: 0.25 });
  // Soft limiting lowers the peaks of the noise, so the purr can be loud without clipping.
  return gain * Math.tanh(noise / 6) * pulse * envelope;
}

function samplePurr(time) {
  return sumBy(PURR_BREATHS, breath => samplePurrBreath(time - breath.start, breath));
}

const BELL_STRIKES = [
  { start: 0, gain: 0.8 },
  { start: 0.14, gain: 0.55 },
  { start: 0.3, gain: 1 },
];

/** The inharmonic modes of a small bell. The two lowest beat against each other. */
const BELL_MODES = [
  { frequency: 1568, gain: 1, decayTime: 0.42 },
  { frequency: 1574, gain: 0.3, decayTime: 0.42 },
  { frequency: 2633, gain: 0.4, decayTime: 0.22 },
  { frequency: 4250, gain: 0.35, decayTime: 0.13 },
  { frequency: 6380, gain: 0.18, decayTime: 0.06 },
  { frequency: 8075, gain: 0.1, decayTime: 0.03 },
];

function sampleBellStrike(time) {
  const ring = sumBy(
    BELL_MODES,
    ({ frequency, gain, decayTime }) =>
      gain * Math.exp(-time / decayTime) * getSine(frequency * time),
  );
  return ring * getEnvelope(time, { duration: 1.5, attack: 0.004, release: 0.5 });
}

function sampleBell(time) {
  return sumBy(BELL_STRIKES, ({ start, gain }) => gain * sampleBellStrike(time - start));
}

/** `rms` is relative to full scale. The values match the sounds' loudness to within 1 LU. */
const SOUNDS = [
  { name: 'chirp', duration: 1.1, rms: 0.18, getSample: sampleChirp },
  { name: 'purr', duration: 2.8, rms: 0.195, getSample: samplePurr },
  { name: 'bell', duration: 1.8, rms: 0.115, getSample: sampleBell },
];

function encodeSound({ duration, rms, getSample }) {
  const sampleCount = Math.round(duration * SAMPLE_RATE_HZ);
  const samples = range(sampleCount).map(index => getSample(index / SAMPLE_RATE_HZ));
  const gain = rms / Math.sqrt(meanBy(samples, sample => sample ** 2));
  const pcmSamples = samples.map(sample => Math.round(sample * gain * MAX_SAMPLE_VALUE));
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
  return wav.toBuffer();
}

for (const sound of SOUNDS) {
  const wav = encodeSound(sound);
  for (const directory of OUTPUT_DIRECTORIES) {
    mkdirSync(directory, { recursive: true });
    writeFileSync(`${directory}/${sound.name}.wav`, wav);
  }
}
