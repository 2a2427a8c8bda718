import Text from '../../components/base/Text';
import ListRow from '../../components/controls/ListRow';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import ListGroup from '../../components/layout/ListGroup';
import { useAccessLevel, useProfile, useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { formatFullDate, toDateKey } from '../../utils/dates';
import { useSubscriberNavigation } from '../access/useSubscriberNavigation';
import { useRestore } from './useRestore';

const DataSettings = () => {
    const { data } = useStores();
    const { lastExportAt } = useProfile();
    const accessLevel = useAccessLevel();
    const navigateAsSubscriber = useSubscriberNavigation();
    const backupExport = useSubmit(data.exportBackup);
    const restore = useRestore();

    return (
        <>
            <ListGroup>
                <ListRow
                    label="Export data"
                    value={backupExport.isPending ? 'Preparing…' : undefined}
                    icon="share-outline"
                    onPress={backupExport.run}
                />
                <ListRow label="Restore a backup" icon="download-outline" onPress={restore.pickFile} />
                {accessLevel !== 'none' && (
                    <ListRow label="Import from Strong or Hevy" onPress={() => navigateAsSubscriber('Import')} />
                )}
            </ListGroup>
            <ErrorNotice error={backupExport.error} fallback="The export did not finish. Please try again." />
            {restore.feedback}
            <Text variant="small" color="inkSoft">
                {lastExportAt
                    ? `Last export: ${formatFullDate(toDateKey(new Date(lastExportAt)))}.`
                    : 'You have not exported yet.'}{' '}
                This phone holds the only copy of your records, so a new phone needs an export.
            </Text>
        </>
    );
};

export default DataSettings;
