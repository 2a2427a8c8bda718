import { Linking } from 'react-native';

import { BillingError, PLANS, PLAN_PERIODS } from '../../services/billing';
import { TimeoutError } from '../timeout';
import { PRODUCT_IDS } from './products';

/**
 * @typedef {{active: boolean, plan: string|null, expiresAt: string|null}} Subscription
 *
 * @typedef {object} StoreAdapter The part of Billing that differs between the stores.
 * @property {() => Promise<Map<string, string>>} queryPrices Formatted prices by product id.
 * @property {() => Promise<Subscription>} querySubscription
 * @property {() => Promise<Subscription>} restoreSubscription
 * @property {(productId: string) => Promise<Subscription>} purchaseProduct Resolves only with an active one.
 * @property {(listener: () => void) => {remove: () => void}} addChangeListener
 * @property {(productId: string|null) => string} getManagementUrl
 * @property {Record<string, string>} [errorCodes] BillingError codes by native rejection code.
 */

export const NO_SUBSCRIPTION = { active: false, plan: null, expiresAt: null };

/**
 * @param {{adapter: StoreAdapter|null, clock: import('../../services/services').Clock}} dependencies `adapter` is
 *     null when the native module is not linked, which counts as an unreachable store.
 * @returns {import('../../services/billing').Billing}
 */
export const createStoreBilling = ({ adapter, clock }) => {
    let purchaseInProgress = null;

    const callStore = async (request) => {
        if (!adapter) throw new BillingError('unreachable');
        try {
            return await request();
        } catch (error) {
            if (error instanceof BillingError) throw error;
            if (error instanceof TimeoutError) throw new BillingError('unreachable', { cause: error });
            throw new BillingError(adapter.errorCodes?.[error.code] ?? 'refused', { cause: error });
        }
    };

    const requestEntitlement = async (request) => {
        const subscription = await callStore(request);
        return { ...subscription, checkedAt: clock.now().toISOString() };
    };

    const getPlans = async () => {
        const prices = await callStore(() => adapter.queryPrices());
        const plans = PLANS.filter((plan) => prices.has(PRODUCT_IDS[plan]));
        if (plans.length === 0) throw new BillingError('unreachable');
        return plans.map((plan) => ({ plan, storePrice: prices.get(PRODUCT_IDS[plan]), period: PLAN_PERIODS[plan] }));
    };

    // Overlapping calls share one purchase sheet.
    const buy = (plan) => {
        purchaseInProgress ??= requestEntitlement(() => adapter.purchaseProduct(PRODUCT_IDS[plan])).finally(() => {
            purchaseInProgress = null;
        });
        return purchaseInProgress;
    };

    const restore = async () => {
        const entitlement = await requestEntitlement(() => adapter.restoreSubscription());
        return entitlement.active ? entitlement : null;
    };

    const getEntitlement = () => requestEntitlement(() => adapter.querySubscription());

    const subscribe = (listener) => {
        const eventSubscription = adapter?.addChangeListener(listener);
        return () => eventSubscription?.remove();
    };

    const openManagement = async (plan) => {
        await callStore(() => Linking.openURL(adapter.getManagementUrl(plan ? PRODUCT_IDS[plan] : null)));
    };

    return { getPlans, buy, restore, getEntitlement, subscribe, openManagement };
};
