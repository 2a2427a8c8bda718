import { View } from 'react-native';
import Heading from '../../components/base/Heading';
import Text from '../../components/base/Text';
import SessionClock from '../../components/session/SessionClock';
import { ENERGY_LABELS } from '../../constants/labels';
import { getSessionTitle } from '../../utils/sessionText';

const OVERLINE_PROPS = { variant: 'overline', color: 'inkSoft' };

const SessionTitle = ({ session }) => {
    const energyLabel = ENERGY_LABELS[session.energy];
    return (
        <View>
            <SessionClock
                startedAt={session.startedAt}
                prefix={`${energyLabel} · `}
                fallback={<Text {...OVERLINE_PROPS}>{energyLabel}</Text>}
                {...OVERLINE_PROPS}
            />
            <Heading level={1}>{getSessionTitle(session)}</Heading>
        </View>
    );
};

export default SessionTitle;
