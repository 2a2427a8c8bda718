import Button from '../../components/controls/Button';
import EmptyState from '../../components/feedback/EmptyState';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import QueryResult from '../../components/feedback/QueryResult';
import Card from '../../components/layout/Card';
import MediaRow from '../../components/layout/MediaRow';
import Screen from '../../components/layout/Screen';
import { useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { useQuery } from '../../context/useQuery';
import { formatCount } from '../../utils/text';
import { getExerciseName } from '../exercises/exerciseText';

const RememberedSwapsScreen = ({ navigation }) => {
    const { plan } = useStores();
    const query = useQuery(plan.loadRememberedSwaps);
    const removal = useSubmit(plan.forgetSwap);

    const renderSwap = ({ exerciseId, replacementId }) => {
        const originalName = getExerciseName({ exerciseId });
        return (
            <Card key={exerciseId}>
                <MediaRow
                    title={getExerciseName({ exerciseId: replacementId })}
                    detail={`Instead of ${originalName}`}
                />
                <Button
                    label="Forget"
                    aria-label={`Forget the swap of ${originalName}`}
                    variant="secondary"
                    onPress={() => removal.run(exerciseId)}
                />
            </Card>
        );
    };

    return (
        <Screen
            overline={formatCount(query.data?.length ?? 0, 'swap')}
            title="Remembered swaps"
            onBack={navigation.goBack}
        >
            <ErrorNotice error={removal.error} />
            <QueryResult query={query}>
                {(swaps) =>
                    swaps.length > 0 ? (
                        swaps.map(renderSwap)
                    ) : (
                        <EmptyState
                            icon="swap-horizontal"
                            title="No swaps remembered"
                            message="When you swap an exercise in a session, turn on “Use this from now on” to keep it."
                        />
                    )
                }
            </QueryResult>
        </Screen>
    );
};

export default RememberedSwapsScreen;
