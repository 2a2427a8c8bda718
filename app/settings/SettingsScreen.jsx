import { StyleSheet } from 'react-native';
import Text from '../../components/base/Text';
import ListRow from '../../components/controls/ListRow';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import ListGroup from '../../components/layout/ListGroup';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import SectionTitle from '../../components/layout/SectionTitle';
import { SPACE } from '../../constants/theme';
import { useProfile, useStores } from '../../context/StoresContext';
import { useAction } from '../../context/useAction';
import DataSettings from '../data/DataSettings';
import DeleteAllSetting from '../data/DeleteAllSetting';
import UnitsChoice from '../profile/UnitsChoice';
import StepSyncSwitch from '../steps/StepSyncSwitch';
import ReminderSetting from './ReminderSetting';
import SubscriptionSettings from './SubscriptionSettings';
import TrainingSettings from './TrainingSettings';

const SettingsScreen = ({ navigation }) => {
    const stores = useStores();
    const profile = useProfile();
    const unitsChange = useAction((units) => stores.profile.saveChanges({ units }));

    return (
        <Screen overline="Kept on this phone" title="Settings" onBack={navigation.goBack}>
            <SectionTitle>Training</SectionTitle>
            <TrainingSettings />

            <SectionTitle>Day to day</SectionTitle>
            <ListGroup>
                <Row isSpread style={styles.unitsRow}>
                    <Text>Units</Text>
                    <UnitsChoice value={profile.units} onChange={unitsChange.run} />
                </Row>
                <ReminderSetting />
            </ListGroup>
            <ErrorNotice error={unitsChange.error} />
            <StepSyncSwitch
                isOn={profile.stepSync}
                onChange={stores.steps.setSyncEnabled}
                onEnterManually={() => navigation.navigate('Steps')}
            />

            <SectionTitle>Your data</SectionTitle>
            <DataSettings />

            <SectionTitle>Subscription</SectionTitle>
            <SubscriptionSettings />

            <SectionTitle>About</SectionTitle>
            <ListGroup>
                <ListRow
                    label="When to ask a clinician first"
                    onPress={() => navigation.navigate('Safety', { topic: 'screening' })}
                />
                <ListRow
                    label="Privacy policy"
                    onPress={() => navigation.navigate('Legal', { documentKey: 'privacy' })}
                />
                <ListRow label="Terms of use" onPress={() => navigation.navigate('Legal', { documentKey: 'terms' })} />
            </ListGroup>
            <DeleteAllSetting />
        </Screen>
    );
};

const styles = StyleSheet.create({ unitsRow: { paddingVertical: SPACE.s } });

export default SettingsScreen;
