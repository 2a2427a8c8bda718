import { useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

/** The current time in milliseconds, read again every `intervalMs`. Only the calling component redraws. */
export const useNow = (intervalMs) => {
    const { clock } = useServices();
    const [now, setNow] = useState(() => clock.now().getTime());

    useEffect(() => {
        const intervalId = setInterval(() => setNow(clock.now().getTime()), intervalMs);
        return () => clearInterval(intervalId);
    }, [clock, intervalMs]);

    return now;
};
