import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSessionState } from '../../context/StoresContext';

const POLL_MS = 250;

const listCues = ({ kind, startedAt, endsAt }) =>
    kind === 'rest'
        ? [{ at: Date.parse(endsAt), message: 'Rest is over' }]
        : [
              { at: Date.parse(startedAt), message: 'Go' },
              { at: Date.parse(endsAt), message: 'Time is up' },
          ];

/** Sounds the session's timer on any screen. It polls the clock, because timeouts stall while the phone sleeps. */
const TimerAlarm = () => {
    const { clock, feedback } = useServices();
    const timer = useSessionState(({ session }) => session?.timer);

    useEffect(() => {
        if (!timer) return undefined;
        let pendingCues = listCues(timer).filter((cue) => cue.at > clock.now().getTime());

        const intervalId = setInterval(() => {
            const now = clock.now().getTime();
            const dueCue = pendingCues.findLast((cue) => cue.at <= now);
            pendingCues = pendingCues.filter((cue) => cue.at > now);
            if (pendingCues.length === 0) clearInterval(intervalId);
            if (!dueCue) return;
            feedback.playChime();
            AccessibilityInfo.announceForAccessibility(dueCue.message);
        }, POLL_MS);
        return () => clearInterval(intervalId);
    }, [timer, clock, feedback]);

    return null;
};

export default TimerAlarm;
