import Stepper from '../../components/controls/Stepper';
import Card from '../../components/layout/Card';
import { LIMITS } from '../../constants/limits';
import { useStores } from '../../context/StoresContext';
import { stepWholeNumber } from '../../training/inputs';
import StepSyncSwitch from '../steps/StepSyncSwitch';

const STEP_TARGET_INCREMENT = 500;

export const StepTargetFields = ({ answers, error, onChange }) => {
    const text = String(answers.stepTarget);
    const changeText = (stepTarget) => onChange({ stepTarget });
    return (
        <Card>
            <Stepper
                label="Steps a day"
                text={text}
                error={error}
                onChangeText={changeText}
                onStep={(direction) =>
                    changeText(stepWholeNumber(text, direction * STEP_TARGET_INCREMENT, LIMITS.stepTarget))
                }
            />
        </Card>
    );
};

export const StepSyncFields = ({ answers, onChange }) => {
    const { steps } = useStores();
    const changeSync = async (isOn) => onChange({ stepSync: isOn && (await steps.requestAccess()) });
    return <StepSyncSwitch isOn={answers.stepSync} onChange={changeSync} />;
};
