import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from './ServicesContext';

const POLL_MS = 250;

const listCues = ({ kind, startedAt, endsAt }) =>
    kind === 'rest'
        ? [{ name: 'end', at: Date.parse(endsAt), message: 'Rest is over' }]
        : [
              { name: 'start', at: Date.parse(startedAt), message: 'Go' },
              { name: 'end', at: Date.parse(endsAt), message: 'Time is up' },
          ];

/**
 * Plays and announces the start and the end of `timer`. It polls the clock, because timeouts stall while the phone
 * sleeps. Of several cues that became due in the background, only the last one plays.
 * @param {{kind: 'rest'|'set', startedAt: string, endsAt: string}|null} [timer]
 * @param {(cueName: 'start'|'end') => void} [onCue]
 */
export const useTimerCues = (timer, onCue) => {
    const { clock, feedback } = useServices();

    const playCue = useEffectEvent(({ name, message }) => {
        feedback.playChime();
        AccessibilityInfo.announceForAccessibility(message);
        onCue?.(name);
    });

    useEffect(() => {
        if (!timer) return undefined;
        let pendingCues = listCues(timer).filter((cue) => cue.at > clock.now().getTime());

        const intervalId = setInterval(() => {
            const now = clock.now().getTime();
            const dueCue = pendingCues.findLast((cue) => cue.at <= now);
            pendingCues = pendingCues.filter((cue) => cue.at > now);
            if (pendingCues.length === 0) clearInterval(intervalId);
            if (dueCue) playCue(dueCue);
        }, POLL_MS);
        return () => clearInterval(intervalId);
    }, [timer, clock]);
};
