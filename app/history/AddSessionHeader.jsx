import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Heading from '../../components/base/Heading';
import DateSheet from '../../components/calendar/DateSheet';
import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import { useToday } from '../../context/StoresContext';
import { shiftDate } from '../../utils/dates';

const AddSessionHeader = () => {
    const navigation = useNavigation();
    const today = useToday();
    const [isPickingDate, setIsPickingDate] = useState(false);
    return (
        <Row isSpread>
            <Heading>Past sessions</Heading>
            <Button
                label="Add"
                aria-label="Add a session for an earlier day"
                icon="add"
                variant="secondary"
                isCompact
                onPress={() => setIsPickingDate(true)}
            />
            {isPickingDate && (
                <DateSheet
                    title="Which day did you train?"
                    today={today}
                    lastDate={shiftDate(today, -1)}
                    onSelect={(date) => navigation.navigate('EditSession', { date })}
                    onClose={() => setIsPickingDate(false)}
                />
            )}
        </Row>
    );
};

export default AddSessionHeader;
