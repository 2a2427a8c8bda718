import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import Heading from '../base/Heading';
import Text from '../base/Text';
import Column from './Column';
import Row from './Row';

const ScreenHeader = ({ overline, title, action }) => (
    <Row style={styles.header}>
        <Column isFlexible>
            <Text variant="overline" color="inkSoft">
                {overline}
            </Text>
            <Heading level={1} variant="title">
                {title}
            </Heading>
        </Column>
        {action}
    </Row>
);

const styles = StyleSheet.create({ header: { marginBottom: SPACE.xs } });

export default ScreenHeader;
