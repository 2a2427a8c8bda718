import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../components/base/Icon';
import Tag from '../../components/base/Tag';
import Text from '../../components/base/Text';
import Touchable from '../../components/base/Touchable';
import ChartView from '../../components/charts/ChartView';
import EmptyState from '../../components/feedback/EmptyState';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import { SPACE } from '../../constants/theme';
import { buildStrengthChart, describeGain } from './charts/strengthChart';
import LiftChoiceSheet from './LiftChoiceSheet';
import ProgressCard from './ProgressCard';

const StrengthCard = ({ overview }) => {
    const [liftKey, setLiftKey] = useState(null);
    const [isChoosing, setIsChoosing] = useState(false);
    const lift = overview.lifts.find(({ key }) => key === liftKey) ?? overview.lifts[0];

    if (!lift) {
        return (
            <ProgressCard title="Strength">
                <EmptyState
                    icon="trending-up"
                    title="No lifts in this period"
                    message="Each session adds a point for every lift, so you can watch your strength change."
                />
            </ProgressCard>
        );
    }

    const gainText = describeGain(lift, overview.profile);
    return (
        <Card>
            <Row isSpread gap="xs" style={styles.header}>
                <Touchable
                    aria-label={`${lift.name}, choose another lift`}
                    onPress={() => setIsChoosing(true)}
                    style={styles.liftButton}
                >
                    <Text variant="strong">{lift.name}</Text>
                    <Icon name="chevron-down" size={20} color="accent" />
                </Touchable>
                {gainText && <Tag label={gainText} />}
            </Row>
            <ChartView chart={buildStrengthChart(lift, overview)} dataSource={lift} />
            {isChoosing && (
                <LiftChoiceSheet
                    overview={overview}
                    selectedKey={lift.key}
                    onSelect={setLiftKey}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    // The button's touch target overlaps the card's padding, so that its text aligns with the other cards' titles.
    header: { marginTop: -SPACE.m, marginBottom: -SPACE.s },
    liftButton: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, maxWidth: '100%' },
});

export default StrengthCard;
