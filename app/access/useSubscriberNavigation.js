import { useNavigation } from '@react-navigation/native';
import { useStores } from '../../context/StoresContext';

/** Returns a `navigate` that leads to the Paywall instead when access has lapsed. */
export const useSubscriberNavigation = () => {
    const navigation = useNavigation();
    const { access } = useStores();
    return (name, params) =>
        access.getLevel() === 'active' ? navigation.navigate(name, params) : navigation.navigate('Paywall');
};
