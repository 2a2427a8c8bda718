import LinkCard from '../../components/layout/LinkCard';
import Screen from '../../components/layout/Screen';

const ProgressScreen = ({ navigation }) => (
    <Screen hasTabBar overline="Your training" title="Progress">
        <LinkCard title="Past sessions" onPress={() => navigation.navigate('History')} />
    </Screen>
);

export default ProgressScreen;
