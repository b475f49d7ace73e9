import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioPlayer } from 'expo-audio';
import { createChimePlayer } from './chimePlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('../../../assets/sounds/warning_chime.wav', () => 'warning_chime.wav');
jest.mock('../../../assets/sounds/end_chime.wav', () => 'end_chime.wav');

let playedSources: unknown[];

beforeEach(() => {
  jest.clearAllMocks();
  playedSources = [];
  // As in expo-audio, a player is silent from the end of playback until a seek has completed.
  jest.mocked(createAudioPlayer).mockImplementation((source) => {
    let isAtEnd = false;
    return {
      async seekTo(seconds: number) {
        isAtEnd = await Promise.resolve(seconds > 0);
      },
      play() {
        if (!isAtEnd) playedSources.push(source);
        isAtEnd = true;
      },
    } as AudioPlayer;
  });
});

test('plays a different sound for each chime', async () => {
  const player = createChimePlayer();

  await player.playChime('warning');
  await player.playChime('end');

  expect(playedSources).toEqual(['warning_chime.wav', 'end_chime.wav']);
});

test('rewinds the existing player to repeat a chime', async () => {
  const player = createChimePlayer();

  await player.playChime('end');
  await player.playChime('end');

  expect(playedSources).toHaveLength(2);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('plays in silent mode without interrupting other audio', async () => {
  await createChimePlayer().playChime('warning');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});
