import { memo } from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import Card from '../../components/layout/Card';
import { hasRecords } from '../../training/progress/buckets';
import { RANGES } from '../../training/progress/periods';
import { useSubscriberNavigation } from '../access/useSubscriberNavigation';
import PatternsCard from './PatternsCard';
import StrengthCard from './StrengthCard';
import TrainingCard from './TrainingCard';
import WeeklyStepsCard from './WeeklyStepsCard';
import WeeksMetCard from './WeeksMetCard';

const EmptyOverview = ({ overview: { hasEarlierRecords, rangeKey }, onRangeChange }) => {
    const navigateAsSubscriber = useSubscriberNavigation();
    return (
        <Card>
            {hasEarlierRecords ? (
                <EmptyState
                    icon="time-outline"
                    title="Your earlier records are all here"
                    message={`They are from before the last ${RANGES[rangeKey].label}. Your next session or check-in will appear in this view.`}
                    actionLabel="Show all records"
                    onAction={() => onRangeChange('all')}
                />
            ) : (
                <EmptyState
                    icon="trending-up"
                    title="Nothing to chart yet"
                    message="After your first session you will see your strength here, week by week, beside your check-ins and steps."
                    actionLabel="See today’s session"
                    onAction={() => navigateAsSubscriber('Train')}
                />
            )}
        </Card>
    );
};

/** @param {{overview: import('../../stores/progressStore').Overview}} props */
const OverviewCards = ({ overview, onRangeChange }) =>
    hasRecords(overview) ? (
        <>
            <StrengthCard overview={overview} />
            <TrainingCard overview={overview} />
            <WeeklyStepsCard overview={overview} />
            <WeeksMetCard overview={overview} />
            <PatternsCard overview={overview} />
        </>
    ) : (
        <EmptyOverview overview={overview} onRangeChange={onRangeChange} />
    );

// The screen renders as soon as the range changes. The charts redraw only when the new overview arrives.
export default memo(OverviewCards);
