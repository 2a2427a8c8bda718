import { setImmediate as flushPromises } from 'node:timers/promises';

jest.mock('../../assets/sounds/chime.wav', () => 1);
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
    ImpactFeedbackStyle: { Light: 'light' },
    NotificationFeedbackType: { Success: 'success' },
    impactAsync: jest.fn(),
    notificationAsync: jest.fn(),
}));

let audio;
let haptics;
let player;
let feedback;

const playChime = async () => {
    feedback.playChime();
    await flushPromises();
};

beforeEach(() => {
    jest.resetModules();
    audio = require('expo-audio');
    haptics = require('expo-haptics');
    player = { seekTo: jest.fn(), play: jest.fn() };
    audio.createAudioPlayer.mockReturnValue(player);
    ({ feedback } = require('../../device/feedback'));
});

test('a tick is a light haptic that loads no audio', () => {
    feedback.playTick();
    expect(haptics.impactAsync).toHaveBeenCalledWith('light');
    expect(audio.createAudioPlayer).not.toHaveBeenCalled();
});

test('the chime mixes with other audio', async () => {
    await playChime();
    expect(audio.setAudioModeAsync.mock.lastCall[0]).toMatchObject({ interruptionMode: 'mixWithOthers' });
});

test('a second chime rewinds the same player', async () => {
    await playChime();
    await playChime();
    expect(audio.createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
});

test('the chime plays when the haptic fails', async () => {
    haptics.notificationAsync.mockRejectedValue(new Error('No vibrator'));
    await playChime();
    expect(player.play).toHaveBeenCalledTimes(1);
});

test('the haptic plays when the audio session fails', async () => {
    audio.setAudioModeAsync.mockRejectedValue(new Error('Audio session is busy'));
    await playChime();
    expect(haptics.notificationAsync).toHaveBeenCalledWith('success');
});
