import { useState } from 'react';
import Text from '../../components/base/Text';
import Button from '../../components/controls/Button';
import ListRow from '../../components/controls/ListRow';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import Notice from '../../components/feedback/Notice';
import Sheet from '../../components/sheets/Sheet';
import { useServices } from '../../context/ServicesContext';
import { useProfile, useStores } from '../../context/StoresContext';
import { useAction, useSubmit } from '../../context/useAction';

const SUGGESTED_TIME = '08:00';

const ReminderSheet = ({ savedTime, onClose }) => {
    const { TimePicker, system } = useServices();
    const { reminders } = useStores();
    const [time, setTime] = useState(savedTime ?? SUGGESTED_TIME);
    const [isPicking, setIsPicking] = useState(false);
    const [isRefused, setIsRefused] = useState(false);
    const settingsLink = useAction(system.openSettings);

    const save = useSubmit(async (reminderTime) => {
        if (await reminders.saveReminderTime(reminderTime)) onClose();
        else setIsRefused(true);
    });

    return (
        <Sheet
            title="Daily reminder"
            onClose={onClose}
            footer={<Button label={`Remind me at ${time}`} onPress={() => save.run(time)} />}
        >
            {isRefused && (
                <Notice
                    role="alert"
                    tone="ochre"
                    message="Notifications are off for Oakrise, so the reminder was not saved."
                >
                    <Button label="Open phone settings" variant="plain" onPress={settingsLink.run} />
                </Notice>
            )}
            <ErrorNotice error={save.error} />
            <ErrorNotice error={settingsLink.error} fallback="Your phone’s settings could not be opened." />
            <Text color="inkSoft">One gentle nudge a day. It shows nothing about your health.</Text>
            {isPicking ? (
                <TimePicker time={time} onChange={setTime} onClose={() => setIsPicking(false)} />
            ) : (
                <Button
                    label="Choose another time"
                    icon="time-outline"
                    variant="secondary"
                    onPress={() => setIsPicking(true)}
                />
            )}
            {savedTime && <Button label="Turn reminder off" variant="plain" onPress={() => save.run(null)} />}
        </Sheet>
    );
};

const ReminderSetting = () => {
    const { reminderTime } = useProfile();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow label="Daily reminder" value={reminderTime ?? 'Off'} onPress={() => setIsOpen(true)} />
            {isOpen && <ReminderSheet savedTime={reminderTime} onClose={() => setIsOpen(false)} />}
        </>
    );
};

export default ReminderSetting;
