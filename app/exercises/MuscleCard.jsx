import { StyleSheet, View } from 'react-native';
import Body from 'react-native-body-highlighter';
import Text from '../../components/base/Text';
import Card from '../../components/layout/Card';
import { MUSCLE_LABELS } from '../../constants/labels';
import { useTheme } from '../../context/ThemeContext';
import { formatList } from '../../utils/text';

const BODY_SCALE = 0.6;
const HALF_OPACITY_HEX = '80';
const OTHER_BODY_PARTS = ['hair', 'head', 'neck', 'hands', 'knees', 'ankles', 'feet'];

const formatMuscles = (slugs) => formatList(slugs.map((slug) => MUSCLE_LABELS[slug]));

const MuscleCard = ({ muscles: { primary, secondary } }) => {
    const { colors } = useTheme();
    const getPartColor = (slug) => {
        if (primary.includes(slug)) return colors.accent;
        return secondary.includes(slug) ? colors.accent + HALF_OPACITY_HEX : colors.hairline;
    };
    // The library draws any part that is not listed in a fixed dark gray, whatever its `defaultFill`.
    const parts = [...Object.keys(MUSCLE_LABELS), ...OTHER_BODY_PARTS].map((slug) => ({
        slug,
        color: getPartColor(slug),
    }));
    return (
        <Card>
            <View aria-hidden style={styles.figures}>
                {['front', 'back'].map((side) => (
                    <Body key={side} gender="female" side={side} data={parts} scale={BODY_SCALE} border="none" />
                ))}
            </View>
            <Text>Mainly: {formatMuscles(primary)}.</Text>
            {secondary.length > 0 && <Text color="inkSoft">Also: {formatMuscles(secondary)}.</Text>}
        </Card>
    );
};

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', justifyContent: 'space-evenly', pointerEvents: 'none' },
});

export default MuscleCard;
