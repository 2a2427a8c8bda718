import { useCallback, useState } from 'react';
import Text from '../../components/base/Text';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import Notice from '../../components/feedback/Notice';
import ProgressBar from '../../components/feedback/ProgressBar';
import LinkCard from '../../components/layout/LinkCard';
import ListScreen from '../../components/layout/ListScreen';
import PendingScreen from '../../components/layout/PendingScreen';
import SectionTitle from '../../components/layout/SectionTitle';
import StatTiles from '../../components/layout/StatTiles';
import { useProfile, useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { useQuery } from '../../context/useQuery';
import { formatFullDate } from '../../utils/dates';
import { formatVolume } from '../../utils/setText';
import { capitalize, formatCount, formatNumber } from '../../utils/text';
import { getExerciseName } from '../exercises/exerciseText';
import LiftPickerSheet from '../exercises/LiftPickerSheet';
import UnitsChoice from '../profile/UnitsChoice';

const PlanSummary = ({ plan: { summary, duplicateSessionCount }, units }) => {
    const duplicateText = `${formatCount(duplicateSessionCount, 'session')} from this file ${duplicateSessionCount === 1 ? 'is' : 'are'} already in Oakrise.`;
    if (summary.sessionCount === 0) {
        return (
            <Notice
                role="status"
                message={`Nothing new to import. ${duplicateSessionCount > 0 ? duplicateText : ''}`}
            />
        );
    }
    return (
        <>
            <StatTiles
                tiles={[
                    {
                        value: formatNumber(summary.sessionCount),
                        label: summary.sessionCount === 1 ? 'Session' : 'Sessions',
                    },
                    { value: formatNumber(summary.setCount), label: 'Sets' },
                    { value: formatVolume(summary.volumeKg, units), label: 'Volume' },
                ]}
            />
            <Text color="inkSoft">
                {[...new Set([summary.firstDate, summary.lastDate])].map(formatFullDate).join(' to ')}
            </Text>
            {duplicateSessionCount > 0 && <Notice message={duplicateText} />}
        </>
    );
};

const listRows = ({ summary, skipped }, matches) => [
    ...(summary.sessionCount > 0
        ? [{ heading: 'Exercises · tap to change a match' }, ...matches.map((match) => ({ match }))]
        : []),
    ...(skipped.length > 0
        ? [{ heading: `${formatCount(skipped.length, 'row')} left out` }, ...skipped.map((skip) => ({ skip }))]
        : []),
];

const ImportPreview = ({ choices, onChange, onImported, onBack }) => {
    const { imports } = useStores();
    const profile = useProfile();
    const [editedMatch, setEditedMatch] = useState(null);
    const [progress, setProgress] = useState(0);
    const query = useQuery(useCallback(() => imports.previewImport(choices), [imports, choices]));
    const submission = useSubmit(async () => onImported(await imports.applyImport(choices, setProgress)));

    if (!query.data) return <PendingScreen query={query} onBack={onBack} />;
    const plan = query.data;

    const changeMatch = (exerciseId) => {
        onChange({
            ...choices,
            matches: choices.matches.map((match) => (match === editedMatch ? { ...match, exerciseId } : match)),
        });
        setEditedMatch(null);
    };

    const renderRow = ({ item: { heading, match, skip } }) => {
        if (heading) return <SectionTitle>{heading}</SectionTitle>;
        if (skip)
            return (
                <Text>
                    Line {skip.line}: {skip.reason}
                </Text>
            );
        return (
            <LinkCard
                title={match.name}
                detail={formatCount(match.setCount, 'set')}
                onPress={() => setEditedMatch(match)}
            >
                <Text variant="small" color={match.exerciseId ? 'accent' : 'inkSoft'}>
                    {match.exerciseId ? `Matched to ${getExerciseName(match)}` : 'Kept under its own name'}
                </Text>
            </LinkCard>
        );
    };

    const footer = plan.summary.sessionCount > 0 && (
        <>
            {submission.isPending && <ProgressBar label="Importing" fraction={progress} />}
            <SubmitButton
                label={`Import ${formatCount(plan.summary.sessionCount, 'session')}`}
                pendingLabel="Importing…"
                submission={submission}
            />
        </>
    );

    return (
        <>
            <ListScreen
                overline={`From ${capitalize(choices.parsedFile.format)}`}
                title="Import preview"
                onBack={onBack}
                footer={footer}
                data={listRows(plan, choices.matches)}
                renderItem={renderRow}
            >
                {choices.parsedFile.needsUnits && (
                    <UnitsChoice value={choices.units} isTile onChange={(units) => onChange({ ...choices, units })} />
                )}
                <PlanSummary plan={plan} units={choices.units ?? profile.units} />
                {plan.skipped.length > 0 && (
                    <Notice
                        tone="ochre"
                        message={`${formatCount(plan.skipped.length, 'row')} cannot be imported. The end of this page says why.`}
                    />
                )}
            </ListScreen>
            {editedMatch && (
                <LiftPickerSheet
                    title={`Match ${editedMatch.name}`}
                    footer={<Button label="Keep its own name" variant="secondary" onPress={() => changeMatch(null)} />}
                    onSelect={(exercise) => changeMatch(exercise.id)}
                    onClose={() => setEditedMatch(null)}
                />
            )}
        </>
    );
};

export default ImportPreview;
