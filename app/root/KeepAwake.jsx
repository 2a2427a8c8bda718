import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';

const WakeLock = ({ tag }) => {
    useKeepAwake(tag, { suppressDeactivateWarnings: true });
    return null;
};

/** Keeps the display on while its screen has focus. A covered screen stays mounted, so mounting is not enough. */
const KeepAwake = ({ tag }) => (useIsFocused() ? <WakeLock tag={tag} /> : null);

export default KeepAwake;
