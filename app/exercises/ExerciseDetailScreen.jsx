import IconBadge from '../../components/base/IconBadge';
import Tag from '../../components/base/Tag';
import Text from '../../components/base/Text';
import TextList from '../../components/base/TextList';
import Notice from '../../components/feedback/Notice';
import Card from '../../components/layout/Card';
import MediaRow from '../../components/layout/MediaRow';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import SectionTitle from '../../components/layout/SectionTitle';
import { LEVEL_LABELS, PATTERN_LABELS } from '../../constants/labels';
import { CATALOGUE } from '../../content/catalogue';
import { useProfile } from '../../context/StoresContext';
import { findVariant, getAlternatives, isEligible } from '../../training/planning/eligibility';
import ExerciseCard from './ExerciseCard';
import ExerciseRecord from './ExerciseRecord';
import { describeExerciseKind, describeSparedJoints, formatJoints } from './exerciseText';
import FormLoop from './FormLoop';
import MuscleCard from './MuscleCard';

const ExerciseDetailScreen = ({ navigation, route }) => {
    const profile = useProfile();
    const exercise = CATALOGUE.exercisesById.get(route.params.exerciseId);
    const flaggedJoints = exercise.jointStress.filter((joint) => profile.jointFlags.includes(joint));
    const easier = findVariant(exercise, 'easierId', profile, CATALOGUE);
    const harder = findVariant(exercise, 'harderId', profile, CATALOGUE);
    const eligibleAlternatives = getAlternatives(exercise, CATALOGUE).filter((alternative) =>
        isEligible(alternative, profile),
    );
    const alternatives = [...new Set([easier, harder, ...eligibleAlternatives].filter(Boolean))];

    return (
        <Screen overline={describeExerciseKind(exercise)} title={exercise.name} onBack={navigation.goBack}>
            <FormLoop imageKey={exercise.imageKey} />
            {flaggedJoints.length > 0 && (
                <Notice
                    tone="clay"
                    message={`This can stress the ${formatJoints(flaggedJoints)}, so your sessions leave it out.`}
                />
            )}
            <Row gap="s" isWrapping>
                <Tag label={`${PATTERN_LABELS[exercise.pattern]} pattern`} />
                <Tag label={LEVEL_LABELS[exercise.level]} />
            </Row>
            <SectionTitle>How to do it</SectionTitle>
            <Card>
                <TextList items={exercise.steps} isNumbered />
            </Card>
            <Card>
                <MediaRow leading={<IconBadge icon="leaf-outline" />} title="Breathing">
                    <Text>{exercise.breathing}</Text>
                </MediaRow>
                <MediaRow leading={<IconBadge icon="bulb-outline" tone="ochre" />} title="Watch for">
                    <Text>{exercise.mistake}</Text>
                </MediaRow>
            </Card>
            <SectionTitle>Muscles worked</SectionTitle>
            <MuscleCard muscles={exercise.muscles} />
            <SectionTitle>Alternatives</SectionTitle>
            {alternatives.length === 0 && <Text color="inkSoft">No alternative for your equipment</Text>}
            {alternatives.map((alternative) => (
                <ExerciseCard
                    key={alternative.id}
                    exercise={alternative}
                    detail={describeSparedJoints(alternative)}
                    onPress={() => navigation.push('ExerciseDetail', { exerciseId: alternative.id })}
                >
                    {alternative === easier && (
                        <Text variant="small" color="accent">
                            Easier
                        </Text>
                    )}
                    {alternative === harder && (
                        <Text variant="small" color="accent">
                            Harder
                        </Text>
                    )}
                </ExerciseCard>
            ))}
            <SectionTitle>Your history</SectionTitle>
            <ExerciseRecord exerciseId={exercise.id} />
        </Screen>
    );
};

export default ExerciseDetailScreen;
