import ChartView from '../../components/charts/ChartView';
import EmptyState from '../../components/feedback/EmptyState';
import { useSubscriberNavigation } from '../access/useSubscriberNavigation';
import { buildStepsChart } from './charts/stepsChart';
import ProgressCard from './ProgressCard';

const WeeklyStepsCard = ({ overview }) => {
    const navigateAsSubscriber = useSubscriberNavigation();
    const chart = buildStepsChart(overview);
    return (
        <ProgressCard title="Walking">
            {chart ? (
                <ChartView chart={chart} dataSource={overview} />
            ) : (
                <EmptyState
                    icon="walk"
                    tone="ochre"
                    title="No steps in this period"
                    message="Type in your steps, or sync them from your phone, to see each week’s total."
                    actionLabel="Add steps"
                    onAction={() => navigateAsSubscriber('Steps')}
                />
            )}
        </ProgressCard>
    );
};

export default WeeklyStepsCard;
