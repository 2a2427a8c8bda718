import Heading from '../../components/base/Heading';
import Text from '../../components/base/Text';
import Button from '../../components/controls/Button';
import SubmitButton from '../../components/controls/SubmitButton';
import Card from '../../components/layout/Card';
import { useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';

const MainTrackOffer = ({ onDecline }) => {
    const { profile } = useStores();
    const acceptance = useSubmit(() => profile.saveChanges({ track: 'main' }));
    return (
        <Card background="accentWash">
            <Heading>You have finished Foundations</Heading>
            <Text>
                The main track keeps your weights and gives you five lifts each session. Until you move on, sessions 4
                to 6 repeat.
            </Text>
            <SubmitButton label="Start the main track" isCompact submission={acceptance} />
            {onDecline && <Button label="Not yet" variant="plain" onPress={onDecline} />}
        </Card>
    );
};

export default MainTrackOffer;
