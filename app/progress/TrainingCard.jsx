import { useState } from 'react';
import ChartView from '../../components/charts/ChartView';
import SegmentedControl from '../../components/charts/SegmentedControl';
import EmptyState from '../../components/feedback/EmptyState';
import { SYMPTOMS } from '../../training/progress/symptoms';
import { buildTrainingChart, getSymptomTone } from './charts/trainingChart';
import ProgressCard from './ProgressCard';

// All four options fit on one line only with the shorter word.
const SHORT_LABELS = { joints: 'Joints' };

const SYMPTOM_OPTIONS = SYMPTOMS.map((symptom) => {
    const label = SHORT_LABELS[symptom.key] ?? symptom.label;
    return { value: symptom.key, label, accessibleName: `${label} on the chart` };
});

const TrainingCard = ({ overview }) => {
    const [symptomKey, setSymptomKey] = useState(SYMPTOMS[0].key);
    const symptom = SYMPTOMS.find(({ key }) => key === symptomKey);
    const chart = buildTrainingChart(overview, symptom);
    return (
        <ProgressCard title="Training and check-ins">
            {chart ? (
                <ChartView chart={chart} dataSource={overview}>
                    {overview.totals.checkInCount > 0 && (
                        <SegmentedControl
                            label="Check-in answer on the chart"
                            options={SYMPTOM_OPTIONS}
                            value={symptomKey}
                            tone={getSymptomTone(symptom)}
                            onChange={setSymptomKey}
                        />
                    )}
                </ChartView>
            ) : (
                <EmptyState
                    icon="stats-chart"
                    title="No sets or check-ins in this period"
                    message="What you lift each week will appear here, beside your sleep, mood, joints and hot flashes."
                />
            )}
        </ProgressCard>
    );
};

export default TrainingCard;
