import { useNavigation } from '@react-navigation/native';
import Text from '../../components/base/Text';
import ListRow from '../../components/controls/ListRow';
import ListGroup from '../../components/layout/ListGroup';
import { EQUIPMENT_LABELS, EXPERIENCE_LABELS, IMPACT_LABELS, JOINT_LABELS } from '../../constants/labels';
import { useProfile } from '../../context/StoresContext';
import { formatCount, formatNumber } from '../../utils/text';

const joinLabels = (values, labels) => values.map((value) => labels[value]).join(', ') || 'None';

const describeWeights = ({ ownedWeights, bands }) =>
    [ownedWeights && formatCount(ownedWeights.length, 'weight'), bands && formatCount(bands.length, 'band')]
        .filter(Boolean)
        .join(', ') || 'Standard';

const TrainingSettings = () => {
    const navigation = useNavigation();
    const profile = useProfile();
    const renderRow = (questionKey, label, value) => (
        <ListRow label={label} value={value} onPress={() => navigation.navigate('EditProfile', { questionKey })} />
    );

    return (
        <>
            <ListGroup>
                {renderRow('equipment', 'Equipment', joinLabels(profile.equipment, EQUIPMENT_LABELS))}
                {!profile.equipment.includes('none') && renderRow('weights', 'My weights', describeWeights(profile))}
                {renderRow('experience', 'Experience', EXPERIENCE_LABELS[profile.experience])}
                {renderRow('jointFlags', 'Joints', joinLabels(profile.jointFlags, JOINT_LABELS))}
                {renderRow('impact', 'Impact', IMPACT_LABELS[profile.impact])}
                {renderRow('sessionsPerWeek', 'Sessions a week', String(profile.sessionsPerWeek))}
                {renderRow('stepTarget', 'Step target', formatNumber(profile.stepTarget))}
                <ListRow label="Remembered swaps" onPress={() => navigation.navigate('RememberedSwaps')} />
            </ListGroup>
            <Text variant="small" color="inkSoft">
                Changes apply from your next session, and new targets from this week. A session under way stays as it
                is.
            </Text>
        </>
    );
};

export default TrainingSettings;
