import { add } from 'date-fns/add';

import { createEventEmitter } from './eventEmitter';
import { createNativeError } from './nativeCalls';

const PRODUCTS = [
    { productId: 'oakrise.weekly', displayPrice: '£3.99', duration: { weeks: 1 } },
    { productId: 'oakrise.yearly', displayPrice: '£59.99', duration: { years: 1 } },
    { productId: 'oakrise.monthly', displayPrice: '£9.99', duration: { months: 1 } },
];

/** AppStoreBillingModule.swift over one subscription group. `outcome` takes the billing stand-in's values. */
export const createFakeAppStore = ({ clock }) => {
    const { addListener, emit } = createEventEmitter();
    const state = { outcome: 'available', transaction: null, chargeCount: 0 };

    const assertReachable = () => {
        if (state.outcome === 'unreachable') throw createNativeError('ERR_NETWORK');
    };

    const getStatuses = () => {
        if (!state.transaction) return [];
        const stateByDate = state.transaction.expirationTime > clock.now() ? 'subscribed' : 'expired';
        return [{ ...state.transaction, renewalState: state.transaction.renewalState ?? stateByDate }];
    };

    const addPurchase = (productId, overrides) => {
        const { duration } = PRODUCTS.find((product) => product.productId === productId);
        state.chargeCount += 1;
        state.transaction = {
            productId,
            isVerified: true,
            renewalState: null,
            expirationTime: add(clock.now(), duration).getTime(),
            gracePeriodExpirationTime: null,
            revocationTime: null,
            ...overrides,
        };
        return state.transaction;
    };

    const nativeModule = {
        addListener,
        getProducts: jest.fn(async (productIds) => {
            assertReachable();
            const products = PRODUCTS.filter(({ productId }) => productIds.includes(productId));
            return products.map(({ productId, displayPrice }) => ({ productId, displayPrice }));
        }),
        getCurrentEntitlements: jest.fn(async () =>
            getStatuses().filter(({ renewalState }) => ['subscribed', 'inGracePeriod'].includes(renewalState)),
        ),
        getSubscriptionStatuses: jest.fn(async () => {
            assertReachable();
            return getStatuses();
        }),
        purchase: jest.fn(async (productId) => {
            assertReachable();
            if (state.outcome === 'refused') throw createNativeError('ERR_STOREKIT');
            if (state.outcome === 'cancelled') return { status: 'userCancelled', transaction: null };
            if (state.outcome === 'pending') return { status: 'pending', transaction: null };
            return { status: 'success', transaction: addPurchase(productId) };
        }),
        sync: jest.fn(async () => assertReachable()),
    };

    return { nativeModule, state, addPurchase, emitChange: () => emit('onTransactionUpdated', {}) };
};
