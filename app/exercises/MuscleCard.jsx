import { StyleSheet, View } from 'react-native';
import Body from 'react-native-body-highlighter';
import Text from '../../components/base/Text';
import Card from '../../components/layout/Card';
import { MUSCLE_LABELS } from '../../constants/labels';
import { useTheme } from '../../context/ThemeContext';
import { formatList } from '../../utils/text';

const BODY_SCALE = 0.6;
const HALF_OPACITY_HEX = '70';

const formatMuscles = (slugs) => formatList(slugs.map((slug) => MUSCLE_LABELS[slug]));

const MuscleCard = ({ muscles: { primary, secondary } }) => {
    const { colors } = useTheme();
    const parts = [
        ...primary.map((slug) => ({ slug, color: colors.accent })),
        ...secondary.map((slug) => ({ slug, color: colors.accent + HALF_OPACITY_HEX })),
    ];
    return (
        <Card>
            <View aria-hidden style={styles.figures}>
                {['front', 'back'].map((side) => (
                    <Body
                        key={side}
                        gender="female"
                        side={side}
                        data={parts}
                        scale={BODY_SCALE}
                        border="none"
                        defaultFill={colors.hairline}
                    />
                ))}
            </View>
            <Text>
                Mainly your {formatMuscles(primary)}.{secondary.length > 0 && ` Also your ${formatMuscles(secondary)}.`}
            </Text>
        </Card>
    );
};

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', justifyContent: 'space-evenly', pointerEvents: 'none' },
});

export default MuscleCard;
