import IconBadge from '../../components/base/IconBadge';
import Text from '../../components/base/Text';
import Card from '../../components/layout/Card';
import MediaRow from '../../components/layout/MediaRow';
import { CATALOGUE } from '../../content/catalogue';
import { sumBy } from '../../utils/arrays';

const LIFT_DETAILS = {
    low: 'Fewer sets, and lighter where it can be',
    steady: 'The full session, as planned',
    strong: 'An extra set on the first two lifts',
};

const IMPACT_TEXTS_BY_STAGE = [
    { title: 'Balance work', detail: 'In place of impact work' },
    { title: 'Gentle heel drops', detail: 'Short impact work for your bones' },
    { title: 'Heel drops and stomps', detail: 'Short impact work for your bones' },
    { title: 'Low jumps', detail: 'Short impact work for your bones' },
];

const PlanPreview = ({ plan: { prescriptions, minutes }, energy }) => {
    const lifts = prescriptions.filter(({ block }) => block === 'lift');
    const hasEqualSets = lifts.every(({ targetSets }) => targetSets === lifts[0].targetSets);
    const setsText = hasEqualSets
        ? `${lifts[0].targetSets} sets each`
        : `${sumBy(lifts, (lift) => lift.targetSets)} sets in all`;
    const impactStage = Math.max(
        ...prescriptions.map(({ exerciseId }) => CATALOGUE.exercisesById.get(exerciseId).impactStage ?? 0),
    );

    return (
        <Card>
            <Text variant="overline" color="inkSoft">
                Today · about {minutes} minutes
            </Text>
            <MediaRow
                leading={<IconBadge icon="barbell" />}
                title={`${lifts.length} lifts, ${setsText}`}
                detail={lifts[0].reason === 'welcomeBack' ? 'Welcome back. Today eases you in.' : LIFT_DETAILS[energy]}
            />
            <MediaRow leading={<IconBadge icon="footsteps" tone="clay" />} {...IMPACT_TEXTS_BY_STAGE[impactStage]} />
        </Card>
    );
};

export default PlanPreview;
