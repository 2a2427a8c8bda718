import { EFFORT_LABELS } from '../../constants/labels';
import { formatSet } from '../../utils/setText';
import Text from '../base/Text';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** A read-only list of sets. `exercise` gives their `loadType` and `measure`. */
const DoneSetsCard = ({ title, sets, exercise, profile }) => (
    <Card>
        <Column gap="xs">
            <Text variant="strong">{title}</Text>
            {sets.map((set, index) => (
                <Row key={index} accessible isSpread gap="xs">
                    <Text isTabular>{formatSet(set, exercise, profile)}</Text>
                    <Text variant="small" color="inkSoft">
                        {set.isWarmUp ? 'Warm-up' : EFFORT_LABELS[set.effort]}
                    </Text>
                </Row>
            ))}
        </Column>
    </Card>
);

export default DoneSetsCard;
