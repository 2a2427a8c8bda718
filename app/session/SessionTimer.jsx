import { StyleSheet, View } from 'react-native';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import { useBottomClearance } from '../../components/layout/ScreenFrame';
import TimerBar from '../../components/session/TimerBar';
import { SPACE } from '../../constants/theme';
import { useSessionState, useStores } from '../../context/StoresContext';
import { useAction } from '../../context/useAction';

const SessionTimer = () => {
    const { extendRest, clearTimer } = useStores().session;
    const timer = useSessionState(({ session }) => session?.timer);
    const bottom = useBottomClearance(false);
    const timerChange = useAction((change) => change());

    if (!timer) return null;
    return (
        <View style={[styles.container, { bottom }]}>
            <ErrorNotice error={timerChange.error} />
            <TimerBar
                key={timer.startedAt}
                timer={timer}
                onExtend={() => timerChange.run(extendRest)}
                onStop={() => timerChange.run(clearTimer)}
            />
        </View>
    );
};

const styles = StyleSheet.create({ container: { position: 'absolute', left: SPACE.s, right: SPACE.s, gap: SPACE.s } });

export default SessionTimer;
