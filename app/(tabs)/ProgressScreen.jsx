import LinkCard from '../../components/layout/LinkCard';
import Screen from '../../components/layout/Screen';
import BenchmarksSection from '../benchmarks/BenchmarksSection';

const ProgressScreen = ({ navigation }) => (
    <Screen hasTabBar overline="Your training" title="Progress">
        <BenchmarksSection />
        <LinkCard title="Past sessions" onPress={() => navigation.navigate('History')} />
    </Screen>
);

export default ProgressScreen;
