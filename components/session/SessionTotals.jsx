import { MAX_SESSION_SECONDS } from '../../constants/domain';
import { formatVolume } from '../../utils/setText';
import { formatNumber } from '../../utils/text';
import StatTiles from '../layout/StatTiles';

const SessionTotals = ({ session, totals: { setCount, volumeKg, unloadedRepCount }, units }) => {
    const seconds = (Date.parse(session.endedAt) - Date.parse(session.startedAt)) / 1000;
    const tiles = [
        seconds > 0 &&
            seconds <= MAX_SESSION_SECONDS && { value: `${Math.max(1, Math.round(seconds / 60))} min`, label: 'Time' },
        { value: formatNumber(setCount), label: setCount === 1 ? 'Lift set' : 'Lift sets' },
        volumeKg > 0 && { value: formatVolume(volumeKg, units), label: 'Volume' },
        unloadedRepCount > 0 && { value: formatNumber(unloadedRepCount), label: volumeKg > 0 ? 'Other reps' : 'Reps' },
    ];
    return <StatTiles tiles={tiles.filter(Boolean)} />;
};

export default SessionTotals;
