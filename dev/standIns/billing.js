import { add } from 'date-fns/add';
import { isAfter } from 'date-fns/isAfter';
import { parseISO } from 'date-fns/parseISO';

import { BillingError, PLANS, PLAN_PERIODS } from '../../services/billing';

const PURCHASE_KEY = 'oakrise-dev:purchase';
const PRODUCTS = {
    yearly: { storePrice: '£59.99', duration: { years: 1 } },
    monthly: { storePrice: '£9.99', duration: { months: 1 } },
    weekly: { storePrice: '£3.99', duration: { weeks: 1 } },
};

/**
 * A store with fixed prices and no automatic renewal. `getSettings().billing` selects its behavior: 'unreachable'
 * rejects every request; 'refused', 'pending' and 'cancelled' reject only a purchase; 'available' rejects nothing.
 * @returns {import('../../services/billing').Billing} With the extra method `setPurchase`.
 */
export const createBillingStandIn = ({ storage, clock, getSettings }) => {
    const listeners = new Set();

    const assertReachable = () => {
        if (getSettings().billing === 'unreachable') throw new BillingError('unreachable');
    };

    const savePurchase = (purchase) =>
        purchase ? storage.setItem(PURCHASE_KEY, JSON.stringify(purchase)) : storage.removeItem(PURCHASE_KEY);

    const getPlans = async () => {
        assertReachable();
        return PLANS.map((plan) => ({ plan, storePrice: PRODUCTS[plan].storePrice, period: PLAN_PERIODS[plan] }));
    };

    const getEntitlement = async () => {
        assertReachable();
        const purchase = JSON.parse(await storage.getItem(PURCHASE_KEY));
        const now = clock.now();
        const checkedAt = now.toISOString();
        if (!purchase) return { active: false, plan: null, expiresAt: null, checkedAt };
        const { plan, expiresAt } = purchase;
        const active = !purchase.hasExpired && isAfter(parseISO(expiresAt), now);
        // A real store keeps its own time, so setting the phone's clock back does not revive a purchase.
        if (!active) await savePurchase({ plan, expiresAt, hasExpired: true });
        return { active, plan, expiresAt, checkedAt };
    };

    const getActiveEntitlement = async () => {
        const entitlement = await getEntitlement();
        return entitlement.active ? entitlement : null;
    };

    const buy = async (plan) => {
        const ownedEntitlement = await getActiveEntitlement();
        if (ownedEntitlement) return ownedEntitlement;
        const outcome = getSettings().billing;
        if (outcome !== 'available') throw new BillingError(outcome);
        await savePurchase({ plan, expiresAt: add(clock.now(), PRODUCTS[plan].duration).toISOString() });
        return getEntitlement();
    };

    const subscribe = (listener) => {
        listeners.add(listener);
        return () => {
            listeners.delete(listener);
        };
    };

    /** @param {{plan: string, expiresAt: string}|null} purchase */
    const setPurchase = async (purchase) => {
        await savePurchase(purchase);
        listeners.forEach((listener) => listener());
    };

    return {
        getPlans,
        buy,
        restore: getActiveEntitlement,
        getEntitlement,
        subscribe,
        openManagement: async () => {},
        setPurchase,
    };
};
