import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';

import { BillingError, PLAN_PERIODS } from '../../services/billing';
import { withTimeout } from '../timeout';
import { ALL_PRODUCT_IDS, findPlan } from './products';
import { NO_SUBSCRIPTION } from './storeBilling';

const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';
const PURCHASES_UPDATED_EVENT = 'onPurchasesUpdated';

// Values of BillingClient.BillingResponseCode and Purchase.PurchaseState.
const RESPONSE_CODES = {
    SERVICE_DISCONNECTED: -1,
    OK: 0,
    USER_CANCELED: 1,
    SERVICE_UNAVAILABLE: 2,
    DEVELOPER_ERROR: 5,
    ERROR: 6,
    ITEM_ALREADY_OWNED: 7,
    NETWORK_ERROR: 12,
};
const PURCHASE_STATES = { PURCHASED: 1, PENDING: 2 };

const ERROR_CODES = {
    [RESPONSE_CODES.USER_CANCELED]: 'cancelled',
    [RESPONSE_CODES.SERVICE_DISCONNECTED]: 'unreachable',
    [RESPONSE_CODES.SERVICE_UNAVAILABLE]: 'unreachable',
    [RESPONSE_CODES.ERROR]: 'unreachable',
    [RESPONSE_CODES.NETWORK_ERROR]: 'unreachable',
};

const PERIOD_ADDERS = { week: addWeeks, month: addMonths, year: addYears };

const assertSuccess = ({ responseCode, debugMessage }) => {
    if (responseCode === RESPONSE_CODES.OK) return;
    throw new BillingError(ERROR_CODES[responseCode] ?? 'refused', { cause: { responseCode, debugMessage } });
};

// Play Billing reports no expiry date, so this returns the first renewal date after `now`.
const estimateExpiry = (plan, purchaseTime, now) => {
    const addPeriods = PERIOD_ADDERS[PLAN_PERIODS[plan]];
    let periodCount = 1;
    while (addPeriods(purchaseTime, periodCount) <= now) periodCount += 1;
    return addPeriods(purchaseTime, periodCount).toISOString();
};

const getPurchasePlan = ({ productIds }) => findPlan(productIds[0]);

const filterByState = (purchases, purchaseState) =>
    purchases.filter((purchase) => purchase.purchaseState === purchaseState && getPurchasePlan(purchase));

const findActiveSubscription = (purchases, now) => {
    const subscriptions = filterByState(purchases, PURCHASE_STATES.PURCHASED).map((purchase) => {
        const plan = getPurchasePlan(purchase);
        return { active: true, plan, expiresAt: estimateExpiry(plan, purchase.purchaseTime, now) };
    });
    return subscriptions.sort((first, second) => Date.parse(second.expiresAt) - Date.parse(first.expiresAt))[0];
};

const hasPendingPurchase = (purchases) => filterByState(purchases, PURCHASE_STATES.PENDING).length > 0;

/**
 * @param {object} dependencies
 * @param {import('../../modules/store-billing').PlayModule} dependencies.nativeModule
 * @param {import('../../services/services').Clock} dependencies.clock
 * @returns {import('./storeBilling').StoreAdapter}
 */
export const createPlayStoreAdapter = ({ nativeModule, clock }) => {
    let connection = null;

    const startConnection = async () => {
        const result = await withTimeout(nativeModule.startConnection());
        // Play returns DEVELOPER_ERROR while an earlier attempt that timed out is still connecting.
        if (result.responseCode === RESPONSE_CODES.DEVELOPER_ERROR) throw new BillingError('unreachable');
        assertSuccess(result);
    };

    const runQuery = async (query) => {
        connection ??= startConnection().catch((error) => {
            connection = null;
            throw error;
        });
        await connection;
        const result = await withTimeout(query());
        assertSuccess(result);
        return result;
    };

    // Play refunds a purchase that is not acknowledged within 3 days. Access does not wait for the result: every
    // purchase query retries a failed acknowledgement.
    const acknowledgePurchases = (purchases) => {
        const requests = filterByState(purchases, PURCHASE_STATES.PURCHASED)
            .filter(({ isAcknowledged }) => !isAcknowledged)
            .map(({ purchaseToken }) => nativeModule.acknowledgePurchase(purchaseToken));
        Promise.allSettled(requests);
    };

    const queryPurchases = async () => {
        const { purchases } = await runQuery(() => nativeModule.queryPurchases());
        acknowledgePurchases(purchases);
        return purchases;
    };

    // The base plan is the offer without an id, and its last pricing phase is the recurring price.
    const queryBasePlans = async () => {
        const { products } = await runQuery(() => nativeModule.queryProducts(ALL_PRODUCT_IDS));
        return products.flatMap(({ productId, offers }) => {
            const offer = offers.find(({ offerId }) => !offerId);
            return offer ? [{ productId, offerToken: offer.offerToken, price: offer.formattedPrices.at(-1) }] : [];
        });
    };

    const queryPrices = async () => {
        const basePlans = await queryBasePlans();
        return new Map(basePlans.map(({ productId, price }) => [productId, price]));
    };

    const querySubscription = async () =>
        findActiveSubscription(await queryPurchases(), clock.now()) ?? NO_SUBSCRIPTION;

    const showPurchaseSheet = async ({ productId, offerToken }) => {
        let eventSubscription;
        const purchaseResult = new Promise((resolve) => {
            eventSubscription = nativeModule.addListener(PURCHASES_UPDATED_EVENT, resolve);
        });
        try {
            const launchResult = await nativeModule.launchBillingFlow(productId, offerToken);
            return launchResult.responseCode === RESPONSE_CODES.OK ? await purchaseResult : launchResult;
        } finally {
            eventSubscription.remove();
        }
    };

    const requestPurchase = async (productId) => {
        const basePlans = await queryBasePlans();
        const basePlan = basePlans.find((candidate) => candidate.productId === productId);
        if (!basePlan) throw new BillingError('unreachable');
        const result = await showPurchaseSheet(basePlan);
        if (result.responseCode === RESPONSE_CODES.ITEM_ALREADY_OWNED) return queryPurchases();
        assertSuccess(result);
        return result.purchases.length > 0 ? result.purchases : queryPurchases();
    };

    // The three products are independent on Play, so buying while one is active or pending would charge twice.
    const purchaseProduct = async (productId) => {
        const ownedPurchases = await queryPurchases();
        const isOwned = findActiveSubscription(ownedPurchases, clock.now()) || hasPendingPurchase(ownedPurchases);
        const purchases = isOwned ? ownedPurchases : await requestPurchase(productId);
        const subscription = findActiveSubscription(purchases, clock.now());
        if (!subscription) throw new BillingError(hasPendingPurchase(purchases) ? 'pending' : 'refused');
        return subscription;
    };

    const addChangeListener = (listener) =>
        nativeModule.addListener(PURCHASES_UPDATED_EVENT, ({ responseCode }) => {
            if (responseCode === RESPONSE_CODES.OK) listener();
        });

    const getManagementUrl = (productId) =>
        productId ? `${MANAGEMENT_URL}?sku=${productId}&package=${nativeModule.packageName}` : MANAGEMENT_URL;

    nativeModule.addListener(PURCHASES_UPDATED_EVENT, ({ purchases }) => acknowledgePurchases(purchases));

    return {
        queryPrices,
        querySubscription,
        restoreSubscription: querySubscription,
        purchaseProduct,
        addChangeListener,
        getManagementUrl,
    };
};
