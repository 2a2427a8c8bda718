import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';

const LockedTabScreen = () => {
    const navigation = useNavigation();
    return (
        <Screen hasTabBar overline="Your records are all still here" title="Your subscription has ended">
            <EmptyState
                icon="lock-closed-outline"
                title="This tab needs a subscription"
                message="Home, Progress and your past sessions stay open."
                actionLabel="See plans"
                onAction={() => navigation.navigate('Paywall')}
            />
        </Screen>
    );
};

export default LockedTabScreen;
