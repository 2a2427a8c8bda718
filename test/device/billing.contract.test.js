import { createBillingStandIn } from '../../dev/standIns/billing';
import { createAppStoreAdapter } from '../../device/billing/appStore';
import { createPlayStoreAdapter } from '../../device/billing/playStore';
import { createStoreBilling } from '../../device/billing/storeBilling';
import { createFakeAppStore } from './fakes/appStore';
import { createFakePlayStore } from './fakes/playStore';

jest.mock('react-native', () => require('./fakes/reactNative'));

const NOW = new Date(2026, 5, 10, 9);
const EXPIRY_DATES = {
    weekly: new Date(2026, 5, 17, 9).toISOString(),
    monthly: new Date(2026, 6, 10, 9).toISOString(),
    yearly: new Date(2027, 5, 10, 9).toISOString(),
};

// A harness is one store account. Each `createBilling` call is a new launch of the app.
const createStandInHarness = (clock) => {
    const items = new Map();
    const storage = {
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => items.set(key, value),
        removeItem: async (key) => items.delete(key),
    };
    const settings = { billing: 'available' };
    return {
        createBilling: () => createBillingStandIn({ storage, clock, getSettings: () => settings }),
        setOutcome: (outcome) => Object.assign(settings, { billing: outcome }),
        buyOutsideApp: (billing, plan) => billing.setPurchase({ plan, expiresAt: EXPIRY_DATES[plan] }),
    };
};

const createStoreHarness = (store, createAdapter, clock) => ({
    createBilling: () =>
        createStoreBilling({ adapter: createAdapter({ nativeModule: store.nativeModule, clock }), clock }),
    setOutcome: (outcome) => Object.assign(store.state, { outcome }),
    buyOutsideApp: async (billing, plan) => {
        store.addPurchase(`oakrise.${plan}`);
        store.emitChange();
    },
});

describe.each([
    ['the stand-in', createStandInHarness],
    ['the App Store', (clock) => createStoreHarness(createFakeAppStore({ clock }), createAppStoreAdapter, clock)],
    ['Google Play', (clock) => createStoreHarness(createFakePlayStore({ clock }), createPlayStoreAdapter, clock)],
])('Billing on %s', (_, createHarness) => {
    let now;
    let harness;
    let billing;

    beforeEach(() => {
        now = NOW;
        harness = createHarness({ now: () => now });
        billing = harness.createBilling();
    });

    test('lists the plans with store prices, longest period first', async () => {
        expect(await billing.getPlans()).toEqual([
            { plan: 'yearly', storePrice: '£59.99', period: 'year' },
            { plan: 'monthly', storePrice: '£9.99', period: 'month' },
            { plan: 'weekly', storePrice: '£3.99', period: 'week' },
        ]);
    });

    test('reports no entitlement before the first purchase', async () => {
        const expected = { active: false, plan: null, expiresAt: null, checkedAt: NOW.toISOString() };
        expect(await billing.getEntitlement()).toEqual(expected);
    });

    test.each(Object.entries(EXPIRY_DATES))('buying the %s plan grants one period', async (plan, expiresAt) => {
        expect(await billing.buy(plan)).toEqual({ active: true, plan, expiresAt, checkedAt: NOW.toISOString() });
    });

    test('reports a purchase at the next launch, with the time of that check', async () => {
        const entitlement = await billing.buy('monthly');
        now = new Date(2026, 5, 12, 9);
        const expected = { ...entitlement, checkedAt: now.toISOString() };
        expect(await harness.createBilling().getEntitlement()).toEqual(expected);
    });

    test('returns the active subscription instead of selling a second plan', async () => {
        const entitlement = await billing.buy('monthly');
        expect(await billing.buy('yearly')).toEqual(entitlement);
    });

    describe.each(['cancelled', 'pending', 'refused', 'unreachable'])('a purchase with outcome %s', (code) => {
        beforeEach(() => {
            harness.setOutcome(code);
        });

        test('rejects with that code', async () => {
            await expect(billing.buy('yearly')).rejects.toMatchObject({ name: 'BillingError', code });
        });

        test('grants no access', async () => {
            await expect(billing.buy('yearly')).rejects.toThrow();
            harness.setOutcome('available');
            expect(await billing.getEntitlement()).toMatchObject({ active: false });
        });
    });

    test('allows a purchase after a cancelled one', async () => {
        harness.setOutcome('cancelled');
        await expect(billing.buy('yearly')).rejects.toThrow();
        harness.setOutcome('available');
        expect(await billing.buy('weekly')).toMatchObject({ active: true, plan: 'weekly' });
    });

    test.each(['getPlans', 'getEntitlement', 'restore'])('%s rejects when the store is unreachable', async (method) => {
        harness.setOutcome('unreachable');
        await expect(billing[method]()).rejects.toMatchObject({ name: 'BillingError', code: 'unreachable' });
    });

    test('restores an active subscription', async () => {
        const entitlement = await billing.buy('yearly');
        expect(await harness.createBilling().restore()).toEqual(entitlement);
    });

    test('restores null when nothing was bought', async () => {
        expect(await billing.restore()).toBeNull();
    });

    describe('after a subscription ends', () => {
        beforeEach(async () => {
            await billing.buy('weekly');
            now = new Date(2026, 5, 17, 9, 1);
        });

        test('reports it as inactive', async () => {
            expect(await billing.getEntitlement()).toMatchObject({ active: false });
        });

        test('restores null', async () => {
            expect(await billing.restore()).toBeNull();
        });

        test('sells a new plan', async () => {
            expect(await billing.buy('yearly')).toMatchObject({ active: true, plan: 'yearly' });
        });
    });

    test('notifies a listener of a purchase made outside the app', async () => {
        const listener = jest.fn();
        billing.subscribe(listener);
        await harness.buyOutsideApp(billing, 'monthly');
        expect(listener.mock.calls).toEqual([[]]);
    });

    test('stops notifying after unsubscribe', async () => {
        const listener = jest.fn();
        const unsubscribe = billing.subscribe(listener);
        unsubscribe();
        await harness.buyOutsideApp(billing, 'monthly');
        expect(listener).not.toHaveBeenCalled();
    });

    test.each(['yearly', null])('opens subscription management for plan %s', async (plan) => {
        await expect(billing.openManagement(plan)).resolves.toBeUndefined();
    });
});
