import { useNavigation } from '@react-navigation/native';
import Heading from '../../components/base/Heading';
import Picture from '../../components/base/Picture';
import Touchable from '../../components/base/Touchable';
import Card from '../../components/layout/Card';
import MediaRow from '../../components/layout/MediaRow';
import { useSessionState } from '../../context/StoresContext';
import { buildSessionPlan } from '../../training/planning/sessionPlan';
import { formatPrescription } from '../../utils/setText';
import SessionEntry from './SessionEntry';

/** The next session's lifts as a Steady day would give them, or the open session. */
const TodayCard = ({ context }) => {
    const navigation = useNavigation();
    const hasOpenSession = useSessionState(({ session }) => session !== null);
    const lifts = hasOpenSession
        ? []
        : buildSessionPlan(context, 'steady').prescriptions.filter(({ block }) => block === 'lift');

    const renderLift = (lift) => {
        const exercise = context.catalogue.exercisesById.get(lift.exerciseId);
        return (
            <Touchable
                key={exercise.id}
                onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
            >
                <MediaRow
                    leading={<Picture imageKey={exercise.imageKey} isThumbnail />}
                    title={exercise.name}
                    detail={formatPrescription(lift, exercise, context.profile)}
                    trailingIcon="chevron-forward"
                />
            </Touchable>
        );
    };

    return (
        <Card>
            <Heading variant="overline" color="inkSoft">
                {hasOpenSession ? 'Session under way' : 'Up next, on a Steady day'}
            </Heading>
            {lifts.map(renderLift)}
            <SessionEntry context={context} />
        </Card>
    );
};

export default TodayCard;
