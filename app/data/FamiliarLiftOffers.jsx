import { useCallback } from 'react';
import Text from '../../components/base/Text';
import Button from '../../components/controls/Button';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import QueryResult from '../../components/feedback/QueryResult';
import Card from '../../components/layout/Card';
import { useStores, useToday } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { useQuery } from '../../context/useQuery';
import { listFamiliarLifts } from '../../training/planning/familiarLifts';

/** After an import, offers the lifts that she already does in place of planned ones that are new to her. */
const FamiliarLiftOffers = () => {
    const { plan } = useStores();
    const today = useToday();
    const query = useQuery(useCallback(() => plan.loadContext(today), [plan, today]));
    const acceptance = useSubmit(plan.rememberSwap);

    const renderOffer = ({ planned, familiar }) => (
        <Card key={planned.id}>
            <Text>Your plan has {planned.name}, which is not in your history.</Text>
            <Button
                label={`Use ${familiar.name} instead`}
                variant="secondary"
                onPress={() => acceptance.run({ exerciseId: planned.id, replacementId: familiar.id })}
            />
        </Card>
    );

    return (
        <>
            <ErrorNotice error={acceptance.error} />
            <QueryResult query={query}>{(context) => listFamiliarLifts(context).map(renderOffer)}</QueryResult>
        </>
    );
};

export default FamiliarLiftOffers;
