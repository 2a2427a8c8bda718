import { useCallback, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import IconBadge from '../../components/base/IconBadge';
import PlotCanvasProvider from '../../components/charts/PlotCanvasProvider';
import SegmentedControl from '../../components/charts/SegmentedControl';
import QueryResult from '../../components/feedback/QueryResult';
import LinkCard from '../../components/layout/LinkCard';
import Screen from '../../components/layout/Screen';
import SectionTitle from '../../components/layout/SectionTitle';
import { useStores, useToday } from '../../context/StoresContext';
import { useTheme } from '../../context/ThemeContext';
import { useQuery } from '../../context/useQuery';
import { formatCount } from '../../utils/text';
import BenchmarksSection from '../benchmarks/BenchmarksSection';
import OverviewCards from '../progress/OverviewCards';
import { createRangeOptions } from '../progress/rangeOptions';

const RANGE_OPTIONS = createRangeOptions(['eightWeeks', 'sixMonths', 'all']);

const formatOverline = (sessionCount) =>
    sessionCount ? `${formatCount(sessionCount, 'session')} so far` : 'Your training';

const ProgressScreen = ({ navigation }) => {
    const { colors } = useTheme();
    const { progress } = useStores();
    const today = useToday();
    const [rangeKey, setRangeKey] = useState(RANGE_OPTIONS[0].value);
    const query = useQuery(useCallback(() => progress.loadOverview(rangeKey, today), [progress, rangeKey, today]));
    const isChangingRange = query.data && query.data.rangeKey !== rangeKey && !query.error;

    return (
        <Screen
            hasTabBar
            overline={formatOverline(query.data?.allTimeSessionCount)}
            title="Progress"
            action={isChangingRange && <ActivityIndicator aria-label="Loading" color={colors.outline} />}
        >
            <SegmentedControl
                label="Period"
                options={RANGE_OPTIONS}
                value={rangeKey}
                hasEqualWidths
                onChange={setRangeKey}
            />
            <PlotCanvasProvider>
                <QueryResult query={query} placeholderHeight={720}>
                    {(overview) => <OverviewCards overview={overview} onRangeChange={setRangeKey} />}
                </QueryResult>
            </PlotCanvasProvider>
            <BenchmarksSection />
            <SectionTitle>Your records</SectionTitle>
            <LinkCard
                leading={<IconBadge icon="time-outline" />}
                title="Past sessions"
                detail="Every set that you have logged"
                onPress={() => navigation.navigate('History')}
            />
            <LinkCard
                leading={<IconBadge icon="document-text-outline" tone="plum" />}
                title="Report for a clinician"
                detail="A PDF to take to an appointment"
                onPress={() => navigation.navigate('Report')}
            />
        </Screen>
    );
};

export default ProgressScreen;
