import { useState } from 'react';
import Text from '../../components/base/Text';
import ChipGroup from '../../components/controls/ChipGroup';
import SubmitButton from '../../components/controls/SubmitButton';
import SwitchRow from '../../components/controls/SwitchRow';
import ListGroup from '../../components/layout/ListGroup';
import PendingScreen from '../../components/layout/PendingScreen';
import Screen from '../../components/layout/Screen';
import SectionTitle from '../../components/layout/SectionTitle';
import { useStores, useToday } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { useQuery } from '../../context/useQuery';
import { getRangePeriod } from '../../training/progress/periods';
import { createRangeOptions } from '../progress/rangeOptions';
import PeriodFields from './PeriodFields';
import ReportContents from './ReportContents';

const RANGE_OPTIONS = createRangeOptions(['fourWeeks', 'threeMonths', 'sixMonths', 'oneYear', 'all']);

const ShareButton = ({ period, includesNotes }) => {
    const { report } = useStores();
    const submission = useSubmit(() => report.shareReport({ period, includesNotes }), { staysInPlace: true });
    return (
        <SubmitButton
            label="Share PDF"
            pendingLabel="Preparing…"
            icon="share-outline"
            errorFallback="The report could not be made. Please try again."
            submission={submission}
        />
    );
};

const ReportScreen = ({ navigation }) => {
    const { report } = useStores();
    const today = useToday();
    const boundsQuery = useQuery(report.loadDateBounds);
    // Holds either a `rangeKey` or the `customPeriod` that she picked.
    const [{ rangeKey, customPeriod }, setPeriodChoice] = useState({ rangeKey: 'threeMonths' });
    const [includesNotes, setIncludesNotes] = useState(false);

    const bounds = boundsQuery.data;
    const period = customPeriod ?? (bounds && getRangePeriod(rangeKey, today, bounds));

    const screenProps = { overline: 'One or two pages', title: 'Report for a clinician', onBack: navigation.goBack };
    if (!bounds) return <PendingScreen query={boundsQuery} {...screenProps} />;

    // The key clears the error of an earlier period.
    const footer = <ShareButton key={`${period.from}/${period.to}`} period={period} includesNotes={includesNotes} />;
    return (
        <Screen footer={footer} {...screenProps}>
            <Text color="inkSoft">
                Your symptoms by week, training, strength and benchmarks. It is made on this phone, and you choose who
                gets it.
            </Text>
            <SectionTitle>Period</SectionTitle>
            <ChipGroup
                label="Period"
                options={RANGE_OPTIONS}
                value={rangeKey}
                onChange={(key) => setPeriodChoice({ rangeKey: key })}
            />
            <PeriodFields
                period={period}
                lastDate={getRangePeriod('all', today, bounds).to}
                onChange={(changedPeriod) => setPeriodChoice({ customPeriod: changedPeriod })}
            />
            <ReportContents period={period} />
            <ListGroup>
                <SwitchRow
                    label="Include my notes"
                    detail="What you wrote in your check-ins. If they don’t all fit, the latest go in."
                    isOn={includesNotes}
                    onChange={setIncludesNotes}
                />
            </ListGroup>
        </Screen>
    );
};

export default ReportScreen;
