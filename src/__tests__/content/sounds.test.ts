import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

const EFFECTS = ['tap', 'look-again', 'solved', 'unlock'];

function read(name) {
  const file = readFileSync(join(__dirname, '../../../assets/sounds', `${name}.wav`));
  const wave = new WaveFile(file);
  const samples = Array.from(wave.getSamples(), (sample) => sample / 2 ** 15);
  const rate = wave.fmt.sampleRate;
  return { format: wave.fmt, bytes: file.length, samples, rate, seconds: samples.length / rate };
}

const peak = (samples) => samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);

describe.each(['music', ...EFFECTS])('%s', (name) => {
  const { format, samples } = read(name);

  it('is 16-bit mono', () => {
    expect(format).toMatchObject({ bitsPerSample: 16, numChannels: 1 });
  });

  it('can be heard, but peaks below half of the level that clips', () => {
    expect(peak(samples)).toBeGreaterThan(0.1);
    expect(peak(samples)).toBeLessThan(0.5);
  });
});

describe.each(EFFECTS)('the effect %s', (name) => {
  const { samples, rate, seconds } = read(name);

  it('is short', () => {
    expect(seconds).toBeLessThan(2);
  });

  it('starts from rest and ends in silence', () => {
    expect(peak(samples.slice(0, 3))).toBeLessThan(0.001);
    expect(peak(samples.slice(-rate / 50))).toBe(0);
  });

  it('fades away instead of being cut off', () => {
    const end = samples.findLastIndex((sample) => sample !== 0) + 1;
    expect(peak(samples.slice(end - rate / 500, end))).toBeLessThan(0.01);
  });
});

describe('the music loop', () => {
  const { samples, rate, seconds, bytes } = read('music');

  it('fits about half a minute into 1.1 MB', () => {
    expect(seconds).toBeGreaterThan(25);
    expect(bytes).toBeLessThanOrEqual(1_100_000);
  });

  it('steps across its seam no further than it does just before', () => {
    const ending = samples.slice(-rate / 50);
    const steps = ending.slice(1).map((sample, index) => sample - ending[index]);
    expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThanOrEqual(peak(steps));
  });

  it('keeps ringing on both sides of its seam', () => {
    expect(peak(samples.slice(-rate / 500))).toBeGreaterThan(0.02);
    expect(peak(samples.slice(0, rate / 1000))).toBeGreaterThan(0.02);
  });
});
