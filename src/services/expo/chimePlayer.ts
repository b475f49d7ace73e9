import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioSource } from 'expo-audio';
import { memoizeByKey } from '../../../domain/memoize';
import type { Chime, ChimePlayer } from '../device';

const CHIME_SOURCES: Record<Chime, AudioSource> = {
  warning: require('../../../assets/sounds/warning_chime.wav'),
  end: require('../../../assets/sounds/end_chime.wav'),
};

export function createChimePlayer(): ChimePlayer {
  // Each player is created on first use and kept for the lifetime of the app.
  const getPlayer = memoizeByKey((chime: Chime) => createAudioPlayer(CHIME_SOURCES[chime]));

  return {
    async playChime(chime) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      const player = getPlayer(chime);
      // A finished player stays at the end of its source.
      await player.seekTo(0);
      player.play();
    },
  };
}
