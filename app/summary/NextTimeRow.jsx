import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Text from '../../components/base/Text';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import LoadChoice from '../../components/session/LoadChoice';
import Sheet from '../../components/sheets/Sheet';
import { SPACE } from '../../constants/theme';
import { useProfile, useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { getLadder } from '../../training/loads/ladder';
import { describeReason } from '../../training/loads/reasons';
import { formatLoad, formatSet } from '../../utils/setText';

const NEARBY_RUNG_COUNT = 4;

const NextLoadSheet = ({ exercise, load, onChoose, onClose }) => {
    const profile = useProfile();
    const ladder = getLadder(exercise, profile);
    const choice = useSubmit(async (rung) => {
        await onChoose(rung);
        onClose();
    });
    return (
        <Sheet
            title={`${exercise.name}, next time`}
            onClose={onClose}
            footer={choice.error && <ErrorNotice error={choice.error} />}
        >
            <LoadChoice
                ladder={ladder.filter((rung, index) => Math.abs(index - ladder.indexOf(load)) <= NEARBY_RUNG_COUNT)}
                loadType={exercise.loadType}
                load={load}
                profile={profile}
                background="card"
                onChange={choice.run}
            />
        </Sheet>
    );
};

const NextTimeRow = ({ sessionId, nextTime }) => {
    const { sessionExerciseId, plannedId, exercise, load, reason, offer, replacement } = nextTime;
    const { history, plan } = useStores();
    const profile = useProfile();
    const [isChoosing, setIsChoosing] = useState(false);

    const chooseLoad = (rung) => history.chooseNextLoad(sessionId, sessionExerciseId, rung);
    const acceptance = useSubmit(() =>
        offer.type === 'heavier'
            ? chooseLoad(offer.load)
            : plan.rememberSwap({ exerciseId: plannedId, replacementId: offer.exercise.id }),
    );
    const getOfferLabel = () =>
        offer.type === 'heavier'
            ? `Try ${formatLoad(offer.load, exercise.loadType, profile)}`
            : `${offer.type === 'harder' ? 'Move up' : 'Ease back'} to ${offer.exercise.name}`;

    return (
        <Column role="group" aria-label={`${exercise.name}, next time`} gap="xs" style={styles.row}>
            <Row isSpread gap="xs">
                <Column style={styles.texts}>
                    <Text variant="strong">{exercise.name}</Text>
                    <Text variant="strong" color="accent">
                        {formatSet(nextTime, exercise, profile)}
                    </Text>
                </Column>
                {load !== null && (
                    <Button
                        label="Change"
                        aria-label={`Change next ${exercise.name} load`}
                        variant="neutral"
                        isCompact
                        onPress={() => setIsChoosing(true)}
                    />
                )}
            </Row>
            <Text variant="small" color="inkSoft">
                {describeReason(reason, exercise)}
            </Text>
            {replacement && (
                <Text variant="small" color="accent">
                    {replacement.name} takes its place from now on.
                </Text>
            )}
            {offer && !replacement && (
                <SubmitButton label={getOfferLabel()} variant="secondary" submission={acceptance} />
            )}
            {isChoosing && (
                <NextLoadSheet
                    exercise={exercise}
                    load={load}
                    onChoose={chooseLoad}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </Column>
    );
};

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.m }, texts: { maxWidth: '100%' } });

export default NextTimeRow;
