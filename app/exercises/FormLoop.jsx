import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PICTURES } from '../../assets/pictures';
import Picture from '../../components/base/Picture';
import IconButton from '../../components/controls/IconButton';
import { SPACE } from '../../constants/theme';

/** Plays the movement's loop, if it has one. Paused, it shows the start and end positions side by side. */
const FormLoop = ({ imageKey }) => {
    const hasLoop = PICTURES[imageKey].loop !== null;
    const isMotionReduced = useReducedMotion();
    const [isPlaying, setIsPlaying] = useState(hasLoop && !isMotionReduced);
    return (
        <View>
            <Picture imageKey={imageKey} isPlaying={isPlaying} />
            {hasLoop && (
                <View style={styles.control}>
                    <IconButton
                        icon={isPlaying ? 'pause' : 'play'}
                        label={isPlaying ? 'Pause animation' : 'Play animation'}
                        onPress={() => setIsPlaying(!isPlaying)}
                    />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({ control: { position: 'absolute', top: SPACE.s, right: SPACE.s } });

export default FormLoop;
