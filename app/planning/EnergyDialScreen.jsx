import { useCallback, useState } from 'react';
import Text from '../../components/base/Text';
import ChipGroup from '../../components/controls/ChipGroup';
import SubmitButton from '../../components/controls/SubmitButton';
import Notice from '../../components/feedback/Notice';
import QueryResult from '../../components/feedback/QueryResult';
import Screen from '../../components/layout/Screen';
import Dial from '../../components/session/Dial';
import { ENERGY_LEVELS } from '../../constants/domain';
import { ENERGY_LABELS } from '../../constants/labels';
import { useServices } from '../../context/ServicesContext';
import { useStores, useToday } from '../../context/StoresContext';
import { useTheme } from '../../context/ThemeContext';
import { useSubmit } from '../../context/useAction';
import { useQuery } from '../../context/useQuery';
import { applyAwayEquipment } from '../../training/planning/equipment';
import { hasNewLesson } from '../../training/planning/foundations';
import { buildSessionPlan } from '../../training/planning/sessionPlan';
import { toOptions } from '../../utils/arrays';
import AwayEquipmentCard from './AwayEquipmentCard';
import PlanPreview from './PlanPreview';

const ENERGY_HINTS = { low: 'Tired or achy', steady: 'About my usual', strong: 'Energy to spare' };

const EnergyDialScreen = ({ navigation }) => {
    const { feedback } = useServices();
    const { plan, session } = useStores();
    const { isLargeText } = useTheme();
    const today = useToday();
    const [energy, setEnergy] = useState('steady');
    const [awayEquipment, setAwayEquipment] = useState(null);
    const contextQuery = useQuery(useCallback(() => plan.loadContext(today), [plan, today]));
    const { data: week } = useQuery(useCallback(() => plan.loadWeek(today), [plan, today]));

    const confirmation = useSubmit(async () => {
        const context = contextQuery.data ?? (await plan.loadContext(today));
        const { foundationsNumber, equipment } = await session.startSession(energy, awayEquipment);
        if (hasNewLesson(context))
            navigation.replace('Lesson', { foundationsNumber, equipment, precedesSession: true });
        else navigation.replace('Session');
    });

    const changeEnergy = (nextEnergy) => {
        if (nextEnergy !== energy) feedback.playTick();
        setEnergy(nextEnergy);
    };

    const hint = (
        <Text color="inkSoft" isCentered>
            {ENERGY_HINTS[energy]}
        </Text>
    );
    return (
        <Screen
            overline={week ? `Session ${week.sessionCount + 1} this week` : ' '}
            title="How is your energy?"
            onBack={navigation.goBack}
            footer={<SubmitButton label={`Confirm ${ENERGY_LABELS[energy]}`} submission={confirmation} />}
        >
            <Dial
                label="Energy dial"
                positionLabels={Object.values(ENERGY_LABELS)}
                index={ENERGY_LEVELS.indexOf(energy)}
                onChange={(index) => changeEnergy(ENERGY_LEVELS[index])}
            >
                <Text variant={isLargeText ? 'title' : 'figure'}>{ENERGY_LABELS[energy]}</Text>
                {!isLargeText && hint}
            </Dial>
            {isLargeText && hint}
            <ChipGroup
                label="Energy"
                options={toOptions(ENERGY_LABELS)}
                value={energy}
                onChange={changeEnergy}
                background="card"
                isTile
            />
            <Text variant="small" color="inkSoft" isCentered>
                All three count the same towards your week.
            </Text>
            <QueryResult query={contextQuery} placeholderHeight={170}>
                {(context) => (
                    <PlanPreview
                        plan={buildSessionPlan(applyAwayEquipment(context, awayEquipment), energy)}
                        energy={energy}
                    />
                )}
            </QueryResult>
            {(week?.hasTrainedToday || week?.hasTrainedYesterday) && (
                <Notice
                    icon="leaf-outline"
                    message={`You trained ${week.hasTrainedToday ? 'earlier today' : 'yesterday'}. Muscles like a day between sessions, so Low or a walk is a good choice too.`}
                />
            )}
            <AwayEquipmentCard equipment={awayEquipment} onChange={setAwayEquipment} />
        </Screen>
    );
};

export default EnergyDialScreen;
