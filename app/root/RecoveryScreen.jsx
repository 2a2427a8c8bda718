import Text from '../../components/base/Text';
import SubmitButton from '../../components/controls/SubmitButton';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import { useSubmit } from '../../context/useAction';

/** Shown after a crash, or when the database does not open. It never deletes anything. */
const RecoveryScreen = ({ title, error, onRetry, onExport }) => {
    const retry = useSubmit(onRetry);
    const backupExport = useSubmit(onExport);
    return (
        <Screen
            overline="Nothing has been deleted"
            title={title}
            footer={<SubmitButton label="Try again" submission={retry} />}
        >
            <Text>
                Your training and check-ins are still on this phone. If trying again does not help, close Oakrise, check
                that your phone has free storage, and open it again. Do not uninstall it, as that removes your records.
            </Text>
            <Card>
                <Text variant="overline" color="inkSoft">
                    Details
                </Text>
                <Text variant="small" selectable>
                    {error.message}
                </Text>
            </Card>
            {onExport && <SubmitButton label="Export my data" variant="secondary" submission={backupExport} />}
        </Screen>
    );
};

export default RecoveryScreen;
