import { createAppStoreAdapter } from '../../device/billing/appStore';
import { createStoreBilling } from '../../device/billing/storeBilling';
import { QUERY_TIMEOUT_MS } from '../../device/timeout';
import { createFakeAppStore } from './fakes/appStore';
import {
    USER_DELAY_MS,
    createNativeError,
    createPendingPromise,
    delayNextCall,
    settleAfter,
} from './fakes/nativeCalls';
import { Linking } from './fakes/reactNative';

jest.mock('react-native', () => require('./fakes/reactNative'));
jest.useFakeTimers();

const PAST = '2026-06-08T09:00:00.000Z';
const FUTURE = '2026-06-24T09:00:00.000Z';
const clock = { now: () => new Date('2026-06-10T09:00:00Z') };

let store;
let billing;

beforeEach(() => {
    store = createFakeAppStore({ clock });
    billing = createStoreBilling({ adapter: createAppStoreAdapter({ nativeModule: store.nativeModule }), clock });
});

describe('entitlement', () => {
    test('includes a purchase that completed while the app was closed', async () => {
        store.addPurchase('oakrise.yearly');
        expect(await billing.getEntitlement()).toMatchObject({ active: true, plan: 'yearly' });
    });

    test('comes from the StoreKit cache while offline', async () => {
        store.addPurchase('oakrise.yearly');
        store.state.outcome = 'unreachable';
        expect(await billing.getEntitlement()).toMatchObject({ active: true });
    });

    test('stays active when the cache is empty but the status is subscribed', async () => {
        store.addPurchase('oakrise.yearly');
        store.nativeModule.getCurrentEntitlements.mockResolvedValue([]);
        expect(await billing.getEntitlement()).toMatchObject({ active: true });
    });

    test('lasts until the end of a billing grace period', async () => {
        store.addPurchase('oakrise.monthly', {
            renewalState: 'inGracePeriod',
            expirationTime: Date.parse(PAST),
            gracePeriodExpirationTime: Date.parse(FUTURE),
        });
        expect(await billing.getEntitlement()).toMatchObject({ active: true, expiresAt: FUTURE });
    });

    test.each(['expired', 'inBillingRetryPeriod'])('keeps the last plan and expiry when %s', async (renewalState) => {
        store.addPurchase('oakrise.monthly', { renewalState, expirationTime: Date.parse(PAST) });
        expect(await billing.getEntitlement()).toMatchObject({ active: false, plan: 'monthly', expiresAt: PAST });
    });

    test('ends at the time of a refund', async () => {
        store.addPurchase('oakrise.yearly', { renewalState: 'revoked', revocationTime: Date.parse(PAST) });
        expect(await billing.getEntitlement()).toMatchObject({ active: false, expiresAt: PAST });
    });

    test('uses the transaction that ends last', async () => {
        const transactions = [store.addPurchase('oakrise.weekly'), store.addPurchase('oakrise.yearly')];
        store.nativeModule.getCurrentEntitlements.mockResolvedValue(transactions);
        expect(await billing.getEntitlement()).toMatchObject({ plan: 'yearly' });
    });

    test('is neither granted nor ended by an unverified transaction', async () => {
        store.addPurchase('oakrise.yearly', { isVerified: false });
        await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'refused' });
    });
});

describe('plans', () => {
    test('omit a product that the store does not return', async () => {
        store.nativeModule.getProducts.mockResolvedValue([{ productId: 'oakrise.monthly', displayPrice: '9,99 €' }]);
        expect(await billing.getPlans()).toEqual([{ plan: 'monthly', storePrice: '9,99 €', period: 'month' }]);
    });

    test('reject as unreachable when the store returns no products', async () => {
        store.nativeModule.getProducts.mockResolvedValue([]);
        await expect(billing.getPlans()).rejects.toMatchObject({ code: 'unreachable' });
    });
});

describe('purchase', () => {
    test.each([
        ['ERR_USER_CANCELLED', 'cancelled'],
        ['ERR_NETWORK', 'unreachable'],
        ['ERR_PRODUCT_NOT_FOUND', 'unreachable'],
        ['ERR_STOREKIT', 'refused'],
    ])('maps %s to %s', async (nativeCode, code) => {
        store.nativeModule.purchase.mockRejectedValue(createNativeError(nativeCode));
        await expect(billing.buy('yearly')).rejects.toMatchObject({ code });
    });

    test.each([
        ['an unverified transaction', { status: 'success', transaction: { isVerified: false } }],
        ['an unknown result', { status: 'unknown', transaction: null }],
    ])('is refused for %s', async (_, result) => {
        store.nativeModule.purchase.mockResolvedValue(result);
        await expect(billing.buy('yearly')).rejects.toMatchObject({ code: 'refused' });
    });

    test('charges once for a double tap', async () => {
        await Promise.all([billing.buy('yearly'), billing.buy('yearly')]);
        expect(store.state.chargeCount).toBe(1);
    });
});

describe('sign-in', () => {
    test('is not requested by a query or a purchase', async () => {
        await billing.getEntitlement();
        await billing.buy('yearly');
        expect(store.nativeModule.sync).not.toHaveBeenCalled();
    });

    test('cancels restore when dismissed', async () => {
        store.nativeModule.sync.mockRejectedValue(createNativeError('ERR_USER_CANCELLED'));
        await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
    });
});

describe('timeout', () => {
    test.each([
        ['getPlans', 'getProducts'],
        ['getEntitlement', 'getCurrentEntitlements'],
        ['getEntitlement', 'getSubscriptionStatuses'],
        ['restore', 'getCurrentEntitlements'],
        ['buy', 'getCurrentEntitlements'],
        ['buy', 'getProducts'],
    ])('rejects %s as unreachable when %s does not respond', async (method, nativeMethod) => {
        store.nativeModule[nativeMethod].mockImplementation(createPendingPromise);
        const result = settleAfter(billing[method]('yearly'), QUERY_TIMEOUT_MS);
        await expect(result).rejects.toMatchObject({ code: 'unreachable' });
    });

    test('does not apply to the purchase sheet', async () => {
        delayNextCall(store.nativeModule.purchase);
        expect(await settleAfter(billing.buy('yearly'), USER_DELAY_MS)).toMatchObject({ active: true });
    });

    test('does not apply to the sign-in prompt', async () => {
        store.addPurchase('oakrise.yearly');
        delayNextCall(store.nativeModule.sync);
        expect(await settleAfter(billing.restore(), USER_DELAY_MS)).toMatchObject({ active: true });
    });
});

test('opens the App Store subscription page', async () => {
    await billing.openManagement('yearly');
    expect(Linking.openURL).toHaveBeenLastCalledWith('https://apps.apple.com/account/subscriptions');
});
