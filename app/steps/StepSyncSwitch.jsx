import { useStore } from 'zustand';
import Button from '../../components/controls/Button';
import SwitchRow from '../../components/controls/SwitchRow';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import Notice from '../../components/feedback/Notice';
import ListGroup from '../../components/layout/ListGroup';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useAction } from '../../context/useAction';

const describeSyncProblem = (problem, storeName) =>
    ({
        refused: `${storeName} has not allowed Oakrise to read your steps.`,
        unavailable: `${storeName} could not be reached on this phone.`,
        needsInstall: `${storeName} needs to be installed or updated first.`,
        noData: `No steps came through from ${storeName}. Check there that Oakrise may read Steps.`,
    })[problem];

/** The step sync toggle, and why it turned itself off. */
const StepSyncSwitch = ({ isOn, onChange, onEnterManually }) => {
    const { storeName, openSettings } = useServices().steps;
    const problem = useStore(useStores().steps.state, (state) => state.syncProblem);
    const change = useAction(onChange);
    const settingsLink = useAction(openSettings);

    return (
        <>
            <ListGroup>
                <SwitchRow label="Sync steps" detail={`From ${storeName}`} isOn={isOn} onChange={change.run} />
            </ListGroup>
            <ErrorNotice error={change.error} />
            {problem && (
                <Notice
                    role="alert"
                    tone="ochre"
                    icon="walk"
                    message={`${describeSyncProblem(problem, storeName)} Sync is off, and you can enter your steps yourself.`}
                >
                    {onEnterManually && (
                        <Button label="Enter steps by hand" variant="plain" onPress={onEnterManually} />
                    )}
                    {problem !== 'unavailable' && (
                        <Button label={`Open ${storeName}`} variant="plain" onPress={settingsLink.run} />
                    )}
                </Notice>
            )}
            <ErrorNotice error={settingsLink.error} fallback={`${storeName} could not be opened.`} />
        </>
    );
};

export default StepSyncSwitch;
