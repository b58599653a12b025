// Synthesises the music and effects in assets/sounds. Run with `npx tsx scripts/sounds.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import { at, range, sum } from '../src/lib/lists';

const SOUNDS = join(__dirname, '..', 'assets', 'sounds');
const RATE = 16_000;

interface Voice {
  /** Seconds taken to reach full strength. */
  attack: number;
  /** Each partial's multiple of the pitch, its strength, and the seconds it takes to fall to 1/e. */
  partials: [multiple: number, strength: number, decay: number][];
}

interface Note {
  voice: Voice;
  /** A white key and its octave, such as C5. */
  pitch: string;
  start: number;
  seconds: number;
  level: number;
}

const MUSIC_BOX: Voice = {
  attack: 0.006,
  partials: [
    [1, 1, 0.8],
    [2, 0.2, 0.4],
    [3, 0.06, 0.2],
    [5.4, 0.025, 0.06],
  ],
};
const MARIMBA: Voice = {
  attack: 0.005,
  partials: [
    [1, 1, 0.3],
    [4, 0.14, 0.05],
  ],
};
const HUM: Voice = {
  attack: 0.5,
  partials: [
    [1, 1, 5],
    [1.003, 0.3, 5],
    [2, 0.3, 3],
    [3, 0.07, 2],
  ],
};

const BEAT = 0.625;
const BEATS_IN_BAR = 3;
const BAR = BEAT * BEATS_IN_BAR;

const CHORDS = {
  C: ['C3', 'G3', 'E4'],
  Dm: ['D3', 'A3', 'F4'],
  Em: ['E3', 'B3', 'G4'],
  F: ['F3', 'C4', 'A4'],
  G: ['G3', 'B3', 'D4'],
  Am: ['A3', 'C4', 'E4'],
};

/** A slow waltz. Each bar is a chord and six half beats, where a dash lets the last note ring. */
const WALTZ: [chord: keyof typeof CHORDS, tune: string][] = [
  ['C', 'E5 - - G5 C6 -'],
  ['Em', 'B5 - G5 - E5 -'],
  ['F', 'F5 - - G5 A5 -'],
  ['C', 'G5 - - - - -'],
  ['Dm', 'F5 - - E5 D5 -'],
  ['Am', 'E5 - C5 - A4 -'],
  ['F', 'C5 - - D5 F5 E5'],
  ['G', 'D5 - - - - -'],
  ['C', 'E5 - - G5 C6 -'],
  ['Em', 'D6 - B5 - G5 -'],
  ['F', 'A5 - - B5 C6 A5'],
  ['C', 'G5 - - - E5 -'],
  ['Dm', 'F5 - A5 - F5 E5'],
  ['G', 'D5 - G5 - B4 -'],
  ['C', 'C5 - - - - -'],
  ['G', '- - G4 - B4 D5'],
];

function hertz(pitch: string): number {
  const semitonesFromA4 =
    'C.D.EF.G.A.B'.indexOf(at(pitch, 0)) - 9 + (Number(at(pitch, 1)) - 4) * 12;
  return 440 * 2 ** (semitonesFromA4 / 12);
}

/** Notes played one after another, `gap` seconds apart. */
function phrase(tune: string, gap: number, first: Omit<Note, 'pitch'>): Note[] {
  return tune
    .split(' ')
    .map((pitch, index) => ({ ...first, pitch, start: first.start + index * gap }))
    .filter(({ pitch }) => pitch !== '-');
}

/** Rises smoothly from 0 to 1 and stays there, so that no note starts or stops with a click. */
function ease(share: number): number {
  return Math.sin((Math.min(1, share) * Math.PI) / 2) ** 2;
}

/** Whatever rings on past the end wraps round to the start, which leaves a loop without a seam. */
function mix(notes: Note[], length: number): number[] {
  const samples = range(Math.round(length * RATE)).fill(0);
  for (const { voice, pitch, start, seconds, level } of notes) {
    const radiansPerSecond = 2 * Math.PI * hertz(pitch);
    for (const step of range(Math.round(seconds * RATE))) {
      const time = step / RATE;
      const partials = voice.partials.map(
        ([multiple, strength, decay]) =>
          strength * Math.exp(-time / decay) * Math.sin(radiansPerSecond * multiple * time),
      );
      const envelope = ease(time / voice.attack) * ease((seconds - time) / (seconds * 0.4));
      const index = (Math.round(start * RATE) + step) % samples.length;
      samples[index] = at(samples, index) + level * envelope * sum(partials);
    }
  }
  return samples;
}

/** Adds faint repeats, as the walls of a small room would. */
function inRoom(notes: Note[]): Note[] {
  const echo = (delay: number, share: number): Note[] =>
    notes.map((note) => ({ ...note, start: note.start + delay, level: note.level * share }));
  return [...notes, ...echo(0.083, 0.12), ...echo(0.191, 0.08)];
}

function music(): number[] {
  const notes = WALTZ.flatMap(([name, tune], bar) => {
    const start = bar * BAR;
    const chord = CHORDS[name].join(' ');
    return [
      ...inRoom(phrase(tune, BEAT / 2, { voice: MUSIC_BOX, start, seconds: 2, level: 1 })),
      ...inRoom(phrase(chord, BEAT, { voice: MARIMBA, start, seconds: 1.2, level: 0.42 })),
      ...phrase(chord, 0, { voice: HUM, start, seconds: BAR + 0.6, level: 0.13 }),
    ];
  });
  return mix(notes, WALTZ.length * BAR);
}

function effect(notes: Note[]): number[] {
  const closingSilence = 0.03;
  return mix(
    notes,
    Math.max(...notes.map(({ start, seconds }) => start + seconds)) + closingSilence,
  );
}

/** Writes the samples with their loudest at `peak`, a share of full scale. */
function save(name: string, peak: number, samples: number[]): void {
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  const wave = new WaveFile();
  wave.fromScratch(
    1,
    RATE,
    '16',
    samples.map((sample) => Math.round((sample / loudest) * peak * 2 ** 15)),
  );
  writeFileSync(join(SOUNDS, `${name}.wav`), wave.toBuffer());
}

const knock = { voice: MARIMBA, start: 0, seconds: 0.4, level: 1 };
const chime = { voice: MUSIC_BOX, start: 0, seconds: 0.8, level: 1 };

const tap = phrase('G5', 0, { ...knock, seconds: 0.06 });
// A rising fourth is how a voice asks "hmm?".
const lookAgain = phrase('A4 D5', 0.19, knock);
const solved = [...phrase('C5 E5 G5 C6', 0.11, chime), ...phrase('C4 - - G4', 0.11, knock)];
const unlock = [
  ...phrase('G4 C5 D5 E5 G5 A5', 0.085, knock),
  ...phrase('E5 G5 C6 E6', 0.035, { ...chime, start: 0.56, seconds: 1.1, level: 0.7 }),
];

save('music', 0.3, music());
save('tap', 0.16, effect(tap));
save('look-again', 0.28, effect(inRoom(lookAgain)));
save('solved', 0.4, effect(inRoom(solved)));
save('unlock', 0.4, effect(inRoom(unlock)));
