import { execFileSync } from 'node:child_process';

export const AGENT_TONE_HZ = 1000;
export const CUSTOMER_TONE_HZ = 400;
export const PHONE_SAMPLE_RATE = 8000;

const SILENCE_AMPLITUDE = 0.02;

export function writeToneFile(filePath: string, frequencyHz: number) {
  const format = ['-r', PHONE_SAMPLE_RATE, '-c', 1, '-b', 16];
  execFileSync(
    'sox',
    ['-n', ...format, filePath, 'synth', 90, 'sine', frequencyHz, 'vol', 0.5].map(String),
  );
}

function measureAmplitude(samples: number[], sampleRate: number, frequencyHz: number) {
  const step = (2 * Math.PI * frequencyHz) / sampleRate;
  const correlateWith = (wave: (angle: number) => number) =>
    samples.reduce((sum, sample, index) => sum + sample * wave(step * index), 0);
  return (2 * Math.hypot(correlateWith(Math.sin), correlateWith(Math.cos))) / samples.length;
}

/** Which of the two test tones `samples` (from -1 to 1) contain. */
export function detectTones(samples: number[], sampleRate: number) {
  return [AGENT_TONE_HZ, CUSTOMER_TONE_HZ].filter(
    (frequencyHz) => measureAmplitude(samples, sampleRate, frequencyHz) > SILENCE_AMPLITUDE,
  );
}

export function measureTrailingSilenceMs(samples: number[]) {
  const lastAudibleIndex = samples.findLastIndex((sample) => Math.abs(sample) > SILENCE_AMPLITUDE);
  return ((samples.length - 1 - lastAudibleIndex) / PHONE_SAMPLE_RATE) * 1000;
}
