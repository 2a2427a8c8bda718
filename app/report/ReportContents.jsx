import { useCallback } from 'react';
import Notice from '../../components/feedback/Notice';
import QueryResult from '../../components/feedback/QueryResult';
import { useStores } from '../../context/StoresContext';
import { useQuery } from '../../context/useQuery';
import { formatCount, formatList } from '../../utils/text';

const describeCounts = ({ checkInCount, sessionCount, stepDayCount, benchmarkCount }) => {
    const parts = [
        checkInCount > 0 && formatCount(checkInCount, 'check-in'),
        sessionCount > 0 && formatCount(sessionCount, 'session'),
        stepDayCount > 0 && formatCount(stepDayCount, 'day of steps', 'days of steps'),
        benchmarkCount > 0 && formatCount(benchmarkCount, 'benchmark result'),
    ].filter(Boolean);
    return `This period has ${formatList(parts) || 'no check-ins or finished sessions'}.`;
};

/** How many records a report for the period rests on. */
const ReportContents = ({ period: { from, to } }) => {
    const { report } = useStores();
    const query = useQuery(useCallback(() => report.loadRecordCounts({ from, to }), [report, from, to]));
    return (
        <QueryResult query={query} placeholderHeight={64}>
            {(counts) => <Notice role="status" message={describeCounts(counts)} />}
        </QueryResult>
    );
};

export default ReportContents;
