import { useNavigation } from '@react-navigation/native';
import Text from '../../components/base/Text';
import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import { useSessionState } from '../../context/StoresContext';
import { buildSessionPlan } from '../../training/planning/sessionPlan';
import { formatLongDate } from '../../utils/dates';
import { getSessionTitle } from '../../utils/sessionText';
import { useSubscriberNavigation } from '../access/useSubscriberNavigation';
import { useSessionEnding } from '../session/useSessionEnding';

const Caption = ({ children }) => (
    <Text variant="small" color="inkSoft" isCentered>
        {children}
    </Text>
);

const EarlierSessionActions = () => {
    const { requestFinish, requestAbandon, sheet } = useSessionEnding();
    return (
        <Row isSpread>
            <Button label="Finish" aria-label="Finish session" variant="secondary" isCompact onPress={requestFinish} />
            <Button label="Abandon" aria-label="Abandon session" variant="neutral" isCompact onPress={requestAbandon} />
            {sheet}
        </Row>
    );
};

/** Start session, or the ways back into an open one. */
const SessionEntry = ({ context }) => {
    const navigation = useNavigation();
    const navigateAsSubscriber = useSubscriberNavigation();
    const openSessionDate = useSessionState(({ session }) => session?.date);

    if (openSessionDate) {
        const isFromEarlierDay = openSessionDate < context.today;
        return (
            <>
                <Button label="Resume session" icon="play" onPress={() => navigation.navigate('Session')} />
                <Caption>
                    {isFromEarlierDay
                        ? `Open since ${formatLongDate(openSessionDate)}`
                        : 'Every set that you ticked is saved'}
                </Caption>
                {isFromEarlierDay && <EarlierSessionActions />}
            </>
        );
    }

    const plan = buildSessionPlan(context, 'steady');
    return (
        <>
            <Button label="Start session" icon="play" onPress={() => navigateAsSubscriber('EnergyDial')} />
            <Caption>
                {getSessionTitle(plan)} · about {plan.minutes} minutes
            </Caption>
        </>
    );
};

export default SessionEntry;
