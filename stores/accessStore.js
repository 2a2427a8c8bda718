import { createStore } from 'zustand/vanilla';
import { BillingError } from '../services/billing';
import { getAccessLevel, mergeStoreAnswer } from '../training/access';
import { UserError } from '../utils/UserError';

export const ENTITLEMENT_KEY = 'oakrise:entitlement';

const BILLING_MESSAGES = {
    unreachable: 'The store could not be reached. Check your connection and try again.',
    refused: 'The store did not accept that. Nothing has changed. Check your store account and try again.',
    pending: 'Your purchase is waiting for approval. Oakrise will open as soon as the store confirms it.',
};

/** Runs a billing request. A cancel resolves to undefined; any other BillingError becomes a message for her. */
const requestBilling = async (request) => {
    try {
        return await request();
    } catch (error) {
        if (!(error instanceof BillingError)) throw error;
        if (error.code === 'cancelled') return undefined;
        throw new UserError(BILLING_MESSAGES[error.code], { cause: error });
    }
};

export const createAccessStore = ({ services: { billing, flags, clock } }) => {
    const state = createStore(() => ({ entitlement: null, level: 'none' }));

    const saveEntitlement = async (candidate) => {
        const level = getAccessLevel(candidate, clock.now());
        const entitlement = { ...candidate, isLapseSeen: level === 'lapsed' };
        // The flag is only a cache of the store's answer, so access does not wait for the write.
        state.setState({ entitlement, level });
        await flags.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
    };

    const getLevel = () => getAccessLevel(state.getState().entitlement, clock.now());

    const recordLapse = async () => {
        const { entitlement } = state.getState();
        if (getLevel() === 'lapsed' && !entitlement.isLapseSeen) await saveEntitlement(entitlement);
    };

    const loadState = async () => {
        const entitlement = JSON.parse(await flags.getItem(ENTITLEMENT_KEY));
        state.setState({ entitlement, level: getAccessLevel(entitlement, clock.now()) });
    };

    const saveStoreAnswer = (answer) => saveEntitlement(mergeStoreAnswer(state.getState().entitlement, answer));

    /** Asks the store in the background. Without an answer, the cached entitlement stands. */
    const refreshEntitlement = async () => {
        await recordLapse();
        try {
            await saveStoreAnswer(await billing.getEntitlement());
        } catch (error) {
            if (!(error instanceof BillingError)) throw error;
        }
    };

    /** Also asks what she owns, so that the Paywall never sells to a subscriber. */
    const loadPlans = async () => {
        const [plans] = await Promise.all([requestBilling(() => billing.getPlans()), refreshEntitlement()]);
        return plans;
    };

    const buyPlan = (plan) => requestBilling(async () => saveStoreAnswer(await billing.buy(plan)));

    /** Resolves to true once restored, and to undefined if she cancels the store's sign-in. */
    const restorePurchase = () =>
        requestBilling(async () => {
            const answer = await billing.restore();
            if (!answer) throw new UserError('No active subscription was found for this store account.');
            await saveStoreAnswer(answer);
            return true;
        });

    const openManagement = () => {
        const { entitlement } = state.getState();
        return requestBilling(() => billing.openManagement(entitlement?.active ? entitlement.plan : null));
    };

    return {
        state,
        loadState,
        getLevel,
        recordLapse,
        refreshEntitlement,
        loadPlans,
        buyPlan,
        restorePurchase,
        openManagement,
    };
};
