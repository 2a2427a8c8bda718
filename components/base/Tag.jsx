import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Text from './Text';

const Tag = ({ label, tone = 'accent' }) => {
    const { colors } = useTheme();
    return (
        <View style={[styles.tag, { backgroundColor: colors[`${tone}Wash`] }]}>
            <Text variant="label" color={tone}>
                {label}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    tag: { maxWidth: '100%', paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs, borderRadius: CORNER.card },
});

export default Tag;
