import { BillingError } from '../../services/billing';
import { withTimeout } from '../timeout';
import { ALL_PRODUCT_IDS, findPlan } from './products';
import { NO_SUBSCRIPTION } from './storeBilling';

const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
const ENTITLED_STATES = ['subscribed', 'inGracePeriod'];
const ERROR_CODES = {
    ERR_USER_CANCELLED: 'cancelled',
    ERR_NETWORK: 'unreachable',
    ERR_PRODUCT_NOT_FOUND: 'unreachable',
};

// A billing grace period extends access past `expirationTime`; a refund ends it early.
const getEndTime = ({ expirationTime, gracePeriodExpirationTime, revocationTime }) =>
    Math.min(Math.max(expirationTime, gracePeriodExpirationTime ?? 0), revocationTime ?? Infinity);

const toSubscription = (transaction, { active }) => ({
    active,
    plan: findPlan(transaction.productId),
    expiresAt: new Date(getEndTime(transaction)).toISOString(),
});

const findLatestVerified = (transactions) =>
    transactions
        .filter(({ productId, isVerified }) => isVerified && findPlan(productId))
        .sort((first, second) => getEndTime(second) - getEndTime(first))[0];

// An unverified transaction proves neither access nor a lapse, so it must not replace the stored entitlement.
const findActiveSubscription = (entitledTransactions) => {
    const transaction = findLatestVerified(entitledTransactions);
    if (transaction) return toSubscription(transaction, { active: true });
    if (entitledTransactions.some(({ isVerified }) => !isVerified)) throw new BillingError('refused');
    return null;
};

const parseStatuses = (statuses) => {
    const entitledStatuses = statuses.filter(({ renewalState }) => ENTITLED_STATES.includes(renewalState));
    const activeSubscription = findActiveSubscription(entitledStatuses);
    if (activeSubscription) return activeSubscription;
    const lastTransaction = findLatestVerified(statuses);
    return lastTransaction ? toSubscription(lastTransaction, { active: false }) : NO_SUBSCRIPTION;
};

const parsePurchaseResult = ({ status, transaction }) => {
    if (status === 'pending') throw new BillingError('pending');
    if (status === 'userCancelled') throw new BillingError('cancelled');
    if (status !== 'success' || !transaction.isVerified) throw new BillingError('refused');
    return toSubscription(transaction, { active: true });
};

/**
 * @param {{nativeModule: import('../../modules/store-billing').AppStoreModule}} dependencies
 * @returns {import('./storeBilling').StoreAdapter}
 */
export const createAppStoreAdapter = ({ nativeModule }) => {
    const queryPrices = async () => {
        const products = await withTimeout(nativeModule.getProducts(ALL_PRODUCT_IDS));
        return new Map(products.map(({ productId, displayPrice }) => [productId, displayPrice]));
    };

    const queryActiveSubscription = async () =>
        findActiveSubscription(await withTimeout(nativeModule.getCurrentEntitlements()));

    const querySubscription = async () => {
        const activeSubscription = await queryActiveSubscription();
        if (activeSubscription) return activeSubscription;
        // currentEntitlements is also empty when StoreKit has no data. The status query rejects in that case.
        return parseStatuses(await withTimeout(nativeModule.getSubscriptionStatuses(ALL_PRODUCT_IDS)));
    };

    const restoreSubscription = async () => {
        await nativeModule.sync();
        return querySubscription();
    };

    const purchaseProduct = async (productId) => {
        const activeSubscription = await queryActiveSubscription();
        if (activeSubscription) return activeSubscription;
        // `purchase` has no timeout, so this query detects an unresponsive store first.
        const prices = await queryPrices();
        if (!prices.has(productId)) throw new BillingError('unreachable');
        return parsePurchaseResult(await nativeModule.purchase(productId));
    };

    return {
        queryPrices,
        querySubscription,
        restoreSubscription,
        purchaseProduct,
        addChangeListener: (listener) => nativeModule.addListener('onTransactionUpdated', () => listener()),
        getManagementUrl: () => MANAGEMENT_URL,
        errorCodes: ERROR_CODES,
    };
};
