import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Icon from '../base/Icon';
import Text from '../base/Text';
import Row from '../layout/Row';
import Announcement from './Announcement';

/** A message on a wash. With a `role` (status or alert) it is announced. `children` are its actions. */
const Notice = ({
    message,
    tone = 'accent',
    icon = 'information-circle-outline',
    iconColor = tone,
    role,
    children,
}) => {
    const { colors, isLargeText } = useTheme();
    return (
        <View style={[styles.notice, { backgroundColor: colors[`${tone}Wash`] }]}>
            <Row gap="s">
                {!isLargeText && <Icon name={icon} color={iconColor} />}
                {role ? (
                    <Announcement role={role} variant="small" message={message} />
                ) : (
                    <Text variant="small">{message}</Text>
                )}
            </Row>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({ notice: { padding: SPACE.m, gap: SPACE.xs, borderRadius: CORNER.tile } });

export default Notice;
