import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/controls/Button';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import { SPACE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { startBackgroundTasks } from '../../stores/backgroundTasks';

/** Runs the background tasks, and shows a failure over whichever screen is open. */
const BackgroundRefresh = () => {
    const services = useServices();
    const stores = useStores();
    const insets = useSafeAreaInsets();
    const [error, setError] = useState(null);

    useEffect(() => startBackgroundTasks({ services, stores, onError: setError }), [services, stores]);

    if (!error) return null;
    return (
        <View style={[styles.banner, { top: insets.top + SPACE.s }]}>
            <ErrorNotice error={error}>
                <Button label="Dismiss" variant="plain" onPress={() => setError(null)} />
            </ErrorNotice>
        </View>
    );
};

const styles = StyleSheet.create({ banner: { position: 'absolute', left: SPACE.l, right: SPACE.l } });

export default BackgroundRefresh;
