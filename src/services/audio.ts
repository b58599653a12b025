import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';

import { audioAllowed } from './audioAllowed';

const SOUNDS = {
  music: require('../../assets/sounds/music.wav') as number,
  tap: require('../../assets/sounds/tap.wav') as number,
  lookAgain: require('../../assets/sounds/look-again.wav') as number,
  solved: require('../../assets/sounds/solved.wav') as number,
  unlock: require('../../assets/sounds/unlock.wav') as number,
};

type Sound = keyof typeof SOUNDS;
export type Cue = Exclude<Sound, 'music'>;

const players: Partial<Record<Sound, AudioPlayer>> = {};
let ready: Promise<void> | undefined;
let musicWanted = false;

async function playerFor(sound: Sound): Promise<AudioPlayer> {
  ready ??= audioAllowed.then(() =>
    setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }),
  );
  await ready;
  return (players[sound] ??= createAudioPlayer(SOUNDS[sound]));
}

/** Sound is a nicety: the app plays on in silence when it fails. */
function quietly(task: () => Promise<void>): void {
  task().catch(() => {});
}

export function playCue(cue: Cue): void {
  quietly(async () => {
    const player = await playerFor(cue);
    await player.seekTo(0);
    player.play();
  });
  // A mistake is never felt as a buzz.
  if (cue === 'lookAgain') return;
  quietly(() => (cue === 'tap' ? Haptics.selectionAsync() : Haptics.notificationAsync()));
}

export function setMusicPlaying(playing: boolean): void {
  musicWanted = playing;
  quietly(async () => {
    const player = await playerFor('music');
    player.loop = true;
    if (musicWanted) player.play();
    else player.pause();
  });
}
