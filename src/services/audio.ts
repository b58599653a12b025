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
type Players = Record<Sound, AudioPlayer>;

let loading: Promise<Players> | undefined;
let musicWanted = false;

/** All at once, so that no sound has to be fetched in the middle of a move. */
async function loadPlayers(): Promise<Players> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const players = Object.entries(SOUNDS).map(([sound, file]) => [sound, createAudioPlayer(file)]);
  await audioAllowed;
  return Object.fromEntries(players);
}

async function playerFor(sound: Sound): Promise<AudioPlayer> {
  loading ??= loadPlayers();
  return (await loading)[sound];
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
