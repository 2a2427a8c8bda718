import { useSessionState } from '../../context/StoresContext';
import { useTimerCues } from '../../context/useTimerCues';

/** Plays the cues of the session's timer on any screen. */
const TimerAlarm = () => {
    useTimerCues(useSessionState(({ session }) => session?.timer));
    return null;
};

export default TimerAlarm;
