import { useState } from 'react';
import Notice from '../../components/feedback/Notice';
import ProgressBar from '../../components/feedback/ProgressBar';
import Card from '../../components/layout/Card';
import MediaRow from '../../components/layout/MediaRow';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import { useProfile, useStores } from '../../context/StoresContext';
import { formatFullDate, toDateKey } from '../../utils/dates';
import { formatCount, formatList } from '../../utils/text';

const describeSummary = ({ sessionCount, checkInCount, stepDayCount, benchmarkCount, lastDate }) => {
    const counts = formatList([
        formatCount(sessionCount, 'session'),
        formatCount(checkInCount, 'check-in'),
        formatCount(stepDayCount, 'step day'),
        formatCount(benchmarkCount, 'benchmark'),
    ]);
    return lastDate ? `${counts}, up to ${formatFullDate(lastDate)}` : counts;
};

const RestoreSheet = ({ backup: { exportedAt, records, summary, currentSummary }, onRestored, onClose }) => {
    const { data } = useStores();
    const hasProfile = useProfile() !== null;
    const [progress, setProgress] = useState(null);
    const hasNewerRecords = (currentSummary.lastDate ?? '') > (summary.lastDate ?? '');

    const restoreBackup = async () => {
        try {
            await data.restoreRecords(records, setProgress);
        } finally {
            setProgress(null);
        }
        onRestored();
        onClose();
    };

    return (
        <ConfirmSheet
            title="Restore this backup?"
            message={`It was made on ${formatFullDate(toDateKey(new Date(exportedAt)))}.${hasProfile ? ' It replaces everything in Oakrise on this phone.' : ''}`}
            confirmLabel={hasProfile ? 'Replace my data' : 'Restore'}
            isDestructive={hasProfile}
            onConfirm={restoreBackup}
            onClose={onClose}
        >
            <Card>
                <MediaRow title="The backup holds" detail={describeSummary(summary)} />
                {hasProfile && <MediaRow title="It will replace" detail={describeSummary(currentSummary)} />}
            </Card>
            {hasNewerRecords && (
                <Notice
                    tone="ochre"
                    message="This phone has newer records than the backup, and you would lose them. Export first to keep a copy."
                />
            )}
            {progress !== null && <ProgressBar label="Restoring" fraction={progress} />}
        </ConfirmSheet>
    );
};

export default RestoreSheet;
