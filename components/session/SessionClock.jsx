import { MAX_SESSION_SECONDS } from '../../constants/domain';
import { useNow } from '../../context/useNow';
import { formatDuration } from '../../utils/text';
import Text from '../base/Text';

/** The time since `startedAt`, or `fallback` once the session has been left open for hours. */
const SessionClock = ({ startedAt, prefix, fallback = null, ...textProps }) => {
    const elapsedSeconds = Math.max(0, Math.floor((useNow(1000) - Date.parse(startedAt)) / 1000));
    if (elapsedSeconds > MAX_SESSION_SECONDS) return fallback;
    return (
        <Text isTabular {...textProps}>
            {prefix}
            {formatDuration(elapsedSeconds)}
        </Text>
    );
};

export default SessionClock;
