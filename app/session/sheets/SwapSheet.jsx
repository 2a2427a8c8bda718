import { useCallback, useState } from 'react';
import Picture from '../../../components/base/Picture';
import Text from '../../../components/base/Text';
import SwitchRow from '../../../components/controls/SwitchRow';
import EmptyState from '../../../components/feedback/EmptyState';
import ErrorNotice from '../../../components/feedback/ErrorNotice';
import QueryResult from '../../../components/feedback/QueryResult';
import LinkCard from '../../../components/layout/LinkCard';
import ListGroup from '../../../components/layout/ListGroup';
import Sheet from '../../../components/sheets/Sheet';
import { CATALOGUE } from '../../../content/catalogue';
import { useProfile, useStores } from '../../../context/StoresContext';
import { useSubmit } from '../../../context/useAction';
import { useQuery } from '../../../context/useQuery';
import { formatPrescription } from '../../../utils/setText';
import { describeSparedJoints, getExerciseName } from '../../exercises/exerciseText';

const SwapSheet = ({ sessionExercise, onSwapped, onClose }) => {
    const { loadSwapOptions, swapExercise } = useStores().session;
    const profile = useProfile();
    const [shouldRemember, setShouldRemember] = useState(false);
    const optionsQuery = useQuery(
        useCallback(() => loadSwapOptions(sessionExercise), [loadSwapOptions, sessionExercise]),
    );
    const swap = useSubmit(async (prescription) =>
        onSwapped(await swapExercise(sessionExercise.id, prescription, shouldRemember)),
    );

    const renderOption = (prescription) => {
        const exercise = CATALOGUE.exercisesById.get(prescription.exerciseId);
        const dose = formatPrescription(prescription, exercise, profile);
        const sparedJoints = describeSparedJoints(exercise);
        return (
            <LinkCard
                key={exercise.id}
                aria-label={`Swap to ${exercise.name}, ${dose}. ${sparedJoints}`}
                leading={<Picture imageKey={exercise.imageKey} isThumbnail />}
                title={exercise.name}
                detail={dose}
                trailingIcon="swap-horizontal"
                onPress={() => swap.run(prescription)}
            >
                <Text variant="small" color="accent">
                    {sparedJoints}
                </Text>
            </LinkCard>
        );
    };

    const renderOptions = (options) =>
        options.length === 0 ? (
            <EmptyState
                icon="swap-horizontal"
                title="No alternative for your equipment"
                message="Make the movement smaller, or leave this one out today."
            />
        ) : (
            <>
                <ListGroup>
                    <SwitchRow label="Use this from now on" isOn={shouldRemember} onChange={setShouldRemember} />
                </ListGroup>
                {options.map(renderOption)}
            </>
        );

    return (
        <Sheet
            title={`Swap ${getExerciseName(sessionExercise)}`}
            onClose={onClose}
            footer={swap.error && <ErrorNotice error={swap.error} />}
        >
            <QueryResult query={optionsQuery} placeholderHeight={320}>
                {renderOptions}
            </QueryResult>
        </Sheet>
    );
};

export default SwapSheet;
