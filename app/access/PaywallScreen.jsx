import { useEffect, useState } from 'react';
import IconBadge from '../../components/base/IconBadge';
import Text from '../../components/base/Text';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import ListRow from '../../components/controls/ListRow';
import OptionList from '../../components/controls/OptionList';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import QueryResult from '../../components/feedback/QueryResult';
import Card from '../../components/layout/Card';
import ListGroup from '../../components/layout/ListGroup';
import MediaRow from '../../components/layout/MediaRow';
import Screen from '../../components/layout/Screen';
import { useAccessLevel, useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { useQuery } from '../../context/useQuery';
import { capitalize } from '../../utils/text';

const BENEFITS = [
    {
        icon: 'barbell',
        tone: 'accent',
        title: 'Every set planned for you',
        detail: 'Fitted to your energy, joints and kit',
    },
    {
        icon: 'footsteps',
        tone: 'clay',
        title: 'Lifting and impact work',
        detail: 'With a picture and steps for each move',
    },
    { icon: 'sunny', tone: 'plum', title: 'Symptoms beside training', detail: 'And a report for your clinician' },
];

const toPlanOption = ({ plan, storePrice, period }) => ({
    value: plan,
    title: `${storePrice} a ${period}`,
    detail: `${capitalize(plan)} plan, renews every ${period}`,
});

const PaywallScreen = ({ navigation, route }) => {
    const { access } = useStores();
    const accessLevel = useAccessLevel();
    const offersQuery = useQuery(access.loadPlans);
    const [chosenPlan, setChosenPlan] = useState(null);
    // Buy and Restore share one submission, so that they cannot overlap.
    const storeRequest = useSubmit((request) => request());

    const canClose = route.name === 'Paywall';
    const offers = offersQuery.data ?? [];
    const offer = offers.find(({ plan }) => plan === chosenPlan) ?? offers[0];

    useEffect(() => {
        if (canClose && accessLevel === 'active') navigation.goBack();
    }, [canClose, accessLevel, navigation]);

    return (
        <Screen
            overline={canClose ? 'Your subscription has ended' : 'Your plan is ready'}
            title={canClose ? 'Pick up where you left off' : 'Start getting stronger'}
            action={canClose && <IconButton icon="close" label="Close" onPress={navigation.goBack} />}
            footer={
                <>
                    <ErrorNotice error={storeRequest.error} />
                    {offer && (
                        <Button
                            label={
                                storeRequest.isPending
                                    ? 'Waiting for the store…'
                                    : `Buy for ${offer.storePrice} a ${offer.period}`
                            }
                            onPress={() => storeRequest.run(() => access.buyPlan(offer.plan))}
                        />
                    )}
                    <Button
                        label="Restore purchase"
                        variant="plain"
                        onPress={() => storeRequest.run(access.restorePurchase)}
                    />
                </>
            }
        >
            <QueryResult query={offersQuery} placeholderHeight={244}>
                {() => (
                    <OptionList
                        label="Subscription plan"
                        options={offers.map(toPlanOption)}
                        value={offer.plan}
                        onSelect={setChosenPlan}
                    />
                )}
            </QueryResult>
            <Text variant="small" color="inkSoft">
                Oakrise needs a subscription. It is charged to your store account and renews automatically until you
                cancel in the store’s subscription settings, at least 24 hours before it renews.
            </Text>
            <Card>
                {BENEFITS.map(({ icon, tone, ...texts }) => (
                    <MediaRow key={icon} leading={<IconBadge icon={icon} tone={tone} />} {...texts} />
                ))}
            </Card>
            <ListGroup>
                <ListRow
                    label="Privacy policy"
                    onPress={() => navigation.navigate('Legal', { documentKey: 'privacy' })}
                />
                <ListRow label="Terms of use" onPress={() => navigation.navigate('Legal', { documentKey: 'terms' })} />
                <ListRow label="Settings and your data" onPress={() => navigation.navigate('Settings')} />
            </ListGroup>
        </Screen>
    );
};

export default PaywallScreen;
