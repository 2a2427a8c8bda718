import { createPlayStoreAdapter } from '../../device/billing/playStore';
import { createStoreBilling } from '../../device/billing/storeBilling';
import { QUERY_TIMEOUT_MS } from '../../device/timeout';
import {
    USER_DELAY_MS,
    createNativeError,
    createPendingPromise,
    delayNextCall,
    settleAfter,
} from './fakes/nativeCalls';
import { PURCHASE_STATES, createFakePlayStore, createResult } from './fakes/playStore';
import { Linking } from './fakes/reactNative';

jest.mock('react-native', () => require('./fakes/reactNative'));
jest.useFakeTimers();

const clock = { now: () => new Date('2026-06-10T09:00') };

let store;
let billing;

beforeEach(() => {
    store = createFakePlayStore({ clock });
    const adapter = createPlayStoreAdapter({ nativeModule: store.nativeModule, clock });
    billing = createStoreBilling({ adapter, clock });
});

describe('estimated expiry', () => {
    test.each([
        ['weekly', '2026-05-01T12:00', '2026-06-12T12:00'],
        ['weekly', '2026-06-03T09:00', '2026-06-17T09:00'],
        ['monthly', '2026-01-31T12:00', '2026-06-30T12:00'],
        ['yearly', '2024-02-29T12:00', '2027-02-28T12:00'],
        ['monthly', '2026-07-01T12:00', '2026-08-01T12:00'],
    ])('of a %s plan bought at %s is %s', async (plan, purchasedAt, expected) => {
        store.state.isAutoRenewing = true;
        store.addPurchase(`oakrise.${plan}`, { purchaseTime: Date.parse(purchasedAt) });
        expect(await billing.getEntitlement()).toMatchObject({ expiresAt: new Date(expected).toISOString() });
    });

    test('is the latest when two plans are owned', async () => {
        store.addPurchase('oakrise.weekly');
        store.addPurchase('oakrise.yearly');
        expect(await billing.getEntitlement()).toMatchObject({ plan: 'yearly' });
    });
});

describe('acknowledgement', () => {
    test('follows a purchase', async () => {
        await billing.buy('yearly');
        expect(store.state.purchases).toMatchObject([{ isAcknowledged: true }]);
    });

    test('happens at launch for a purchase that completed while the app was closed', async () => {
        const purchase = store.addPurchase('oakrise.yearly');
        expect(await billing.getEntitlement()).toMatchObject({ active: true });
        expect(purchase.isAcknowledged).toBe(true);
    });

    test('follows a change event that has no subscriber', () => {
        const purchase = store.addPurchase('oakrise.yearly');
        store.emitChange();
        expect(purchase.isAcknowledged).toBe(true);
    });

    test.each([
        ['a pending', { purchaseState: PURCHASE_STATES.PENDING }],
        ['an acknowledged', { isAcknowledged: true }],
    ])('is skipped for %s purchase', async (_, overrides) => {
        store.addPurchase('oakrise.yearly', overrides);
        await billing.getEntitlement();
        expect(store.nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
    });

    test.each([
        ['rejects', () => Promise.reject(createNativeError('ERR_UNEXPECTED'))],
        ['does not respond', createPendingPromise],
    ])('does not block access when it %s', async (_, implementation) => {
        store.nativeModule.acknowledgePurchase.mockImplementation(implementation);
        expect(await billing.buy('yearly')).toMatchObject({ active: true });
    });

    test('is retried by the next query', async () => {
        store.nativeModule.acknowledgePurchase.mockResolvedValueOnce(createResult('NETWORK_ERROR'));
        await billing.buy('yearly');
        await billing.getEntitlement();
        expect(store.state.purchases).toMatchObject([{ isAcknowledged: true }]);
    });
});

describe('purchase', () => {
    test('uses the offer token of the base plan', async () => {
        await billing.buy('monthly');
        expect(store.nativeModule.launchBillingFlow).toHaveBeenCalledWith('oakrise.monthly', 'oakrise.monthly:base');
    });

    test.each([
        ['USER_CANCELED', 'cancelled'],
        ['NETWORK_ERROR', 'unreachable'],
        ['SERVICE_UNAVAILABLE', 'unreachable'],
        ['SERVICE_DISCONNECTED', 'unreachable'],
        ['ERROR', 'unreachable'],
        ['BILLING_UNAVAILABLE', 'refused'],
        ['ITEM_UNAVAILABLE', 'refused'],
        ['DEVELOPER_ERROR', 'refused'],
        ['FEATURE_NOT_SUPPORTED', 'refused'],
        ['ITEM_ALREADY_OWNED', 'refused'],
        ['OK', 'refused'],
    ])('maps %s without a purchase to %s', async (codeName, code) => {
        store.closeSheet.mockImplementation(() => store.emitResult(codeName));
        await expect(billing.buy('yearly')).rejects.toMatchObject({ code });
    });

    test.each(['ITEM_ALREADY_OWNED', 'OK'])('queries again after %s with an empty purchase list', async (codeName) => {
        store.closeSheet.mockImplementation((productId) => {
            store.addPurchase(productId);
            store.emitResult(codeName);
        });
        expect(await billing.buy('yearly')).toMatchObject({ active: true, plan: 'yearly' });
    });

    test('rejects without waiting for an event when the sheet does not open', async () => {
        store.nativeModule.launchBillingFlow.mockResolvedValue(createResult('SERVICE_DISCONNECTED'));
        await expect(billing.buy('yearly')).rejects.toMatchObject({ code: 'unreachable' });
    });

    test('rejects as unreachable when the product has no base plan', async () => {
        const products = [{ productId: 'oakrise.yearly', offers: [] }];
        store.nativeModule.queryProducts.mockResolvedValue(createResult('OK', { products }));
        await expect(billing.buy('yearly')).rejects.toMatchObject({ code: 'unreachable' });
    });

    test('does not start while another plan awaits payment', async () => {
        store.addPurchase('oakrise.weekly', { purchaseState: PURCHASE_STATES.PENDING });
        await expect(billing.buy('yearly')).rejects.toMatchObject({ code: 'pending' });
        expect(store.nativeModule.launchBillingFlow).not.toHaveBeenCalled();
    });

    test('does not start when the owned purchases cannot be queried', async () => {
        store.nativeModule.queryPurchases.mockResolvedValue(createResult('ERROR', { purchases: [] }));
        await expect(billing.buy('yearly')).rejects.toMatchObject({ code: 'unreachable' });
        expect(store.nativeModule.launchBillingFlow).not.toHaveBeenCalled();
    });

    test('charges once for a double tap', async () => {
        await Promise.all([billing.buy('yearly'), billing.buy('yearly')]);
        expect(store.state.purchases).toHaveLength(1);
    });

    test('emits no change when cancelled', () => {
        const listener = jest.fn();
        billing.subscribe(listener);
        store.emitResult('USER_CANCELED');
        expect(listener).not.toHaveBeenCalled();
    });
});

describe('connection', () => {
    test('is shared by concurrent queries', async () => {
        await Promise.all([billing.getPlans(), billing.getEntitlement()]);
        expect(store.nativeModule.startConnection).toHaveBeenCalledTimes(1);
    });

    test.each([
        ['BILLING_UNAVAILABLE', 'refused'],
        ['SERVICE_UNAVAILABLE', 'unreachable'],
        ['DEVELOPER_ERROR', 'unreachable'],
    ])('maps %s to %s', async (codeName, code) => {
        store.nativeModule.startConnection.mockResolvedValue(createResult(codeName));
        await expect(billing.getEntitlement()).rejects.toMatchObject({ code });
    });

    test('is retried after a failure', async () => {
        store.nativeModule.startConnection.mockResolvedValueOnce(createResult('SERVICE_UNAVAILABLE'));
        await expect(billing.getPlans()).rejects.toThrow();
        expect(await billing.getPlans()).toHaveLength(3);
    });
});

describe('timeout', () => {
    test.each([
        ['getPlans', 'startConnection'],
        ['getPlans', 'queryProducts'],
        ['getEntitlement', 'queryPurchases'],
        ['restore', 'queryPurchases'],
        ['buy', 'queryPurchases'],
        ['buy', 'queryProducts'],
    ])('rejects %s as unreachable when %s does not respond', async (method, nativeMethod) => {
        store.nativeModule[nativeMethod].mockImplementation(createPendingPromise);
        const result = settleAfter(billing[method]('yearly'), QUERY_TIMEOUT_MS);
        await expect(result).rejects.toMatchObject({ code: 'unreachable' });
    });

    test('does not apply to the purchase sheet', async () => {
        delayNextCall(store.closeSheet);
        expect(await settleAfter(billing.buy('yearly'), USER_DELAY_MS)).toMatchObject({ active: true });
    });
});

test.each([
    ['yearly', 'https://play.google.com/store/account/subscriptions?sku=oakrise.yearly&package=com.oakrise.app'],
    [null, 'https://play.google.com/store/account/subscriptions'],
])('opens the Play subscription page for plan %s', async (plan, expectedUrl) => {
    await billing.openManagement(plan);
    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
