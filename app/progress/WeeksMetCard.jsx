import ChartView from '../../components/charts/ChartView';
import EmptyState from '../../components/feedback/EmptyState';
import { buildTargetChart } from './charts/targetChart';
import ProgressCard from './ProgressCard';

const WeeksMetCard = ({ overview }) => {
    const chart = buildTargetChart(overview);
    return (
        <ProgressCard title="Weekly target">
            {chart ? (
                <ChartView chart={chart} dataSource={overview} />
            ) : (
                <EmptyState
                    icon="calendar-outline"
                    title="Your weeks will appear here"
                    message="Each session that you finish counts, and so does a day at your step target."
                />
            )}
        </ProgressCard>
    );
};

export default WeeksMetCard;
