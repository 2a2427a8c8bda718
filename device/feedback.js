import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

import chimeSource from '../assets/sounds/chime.wav';

const AUDIO_MODE = { interruptionMode: 'mixWithOthers', playsInSilentMode: false, shouldPlayInBackground: false };

let chimePlayer = null;

const playChimeSound = async () => {
    await setAudioModeAsync(AUDIO_MODE);
    chimePlayer ??= createAudioPlayer(chimeSource);
    await chimePlayer.seekTo(0);
    chimePlayer.play();
};

const runEffect = async (effect) => {
    try {
        await effect();
    } catch {
        // Every effect repeats what the screen shows, so a missing vibrator or a busy audio session loses nothing.
    }
};

/** @type {import('../services/services').Feedback} */
export const feedback = {
    playTick: () => {
        runEffect(() => impactAsync(ImpactFeedbackStyle.Light));
    },
    playChime: () => {
        runEffect(() => notificationAsync(NotificationFeedbackType.Success));
        runEffect(playChimeSound);
    },
};
