import { add } from 'date-fns/add';

import { createEventEmitter } from './eventEmitter';

export const RESPONSE_CODES = {
    FEATURE_NOT_SUPPORTED: -2,
    SERVICE_DISCONNECTED: -1,
    OK: 0,
    USER_CANCELED: 1,
    SERVICE_UNAVAILABLE: 2,
    BILLING_UNAVAILABLE: 3,
    ITEM_UNAVAILABLE: 4,
    DEVELOPER_ERROR: 5,
    ERROR: 6,
    ITEM_ALREADY_OWNED: 7,
    NETWORK_ERROR: 12,
};
export const PURCHASE_STATES = { PURCHASED: 1, PENDING: 2 };

const PRODUCTS = {
    'oakrise.monthly': { price: '£9.99', duration: { months: 1 } },
    'oakrise.weekly': { price: '£3.99', duration: { weeks: 1 } },
    'oakrise.yearly': { price: '£59.99', duration: { years: 1 } },
};
const SHEET_FAILURES = { cancelled: 'USER_CANCELED', refused: 'BILLING_UNAVAILABLE' };

export const createResult = (codeName, fields) => ({
    responseCode: RESPONSE_CODES[codeName],
    debugMessage: '',
    ...fields,
});

const createProduct = (productId) => ({
    productId,
    offers: [
        { offerId: 'introductory', offerToken: `${productId}:introductory`, formattedPrices: ['Free', '£0.99'] },
        { offerId: null, offerToken: `${productId}:base`, formattedPrices: [PRODUCTS[productId].price] },
    ],
});

/** PlayBillingModule.kt over three independent products. `outcome` takes the billing stand-in's values. */
export const createFakePlayStore = ({ clock }) => {
    const { addListener, emit } = createEventEmitter();
    const state = { outcome: 'available', isConnected: false, isAutoRenewing: false, purchases: [] };

    const isExpired = ({ productIds, purchaseTime }) =>
        !state.isAutoRenewing && add(purchaseTime, PRODUCTS[productIds[0]].duration) <= clock.now();

    const getOwnedPurchases = () =>
        state.purchases.filter((purchase) => !isExpired(purchase)).map((purchase) => ({ ...purchase }));

    const getQueryCodeName = () => {
        if (!state.isConnected) return 'SERVICE_DISCONNECTED';
        return state.outcome === 'unreachable' ? 'NETWORK_ERROR' : 'OK';
    };

    const createListResult = (key, items) => {
        const codeName = getQueryCodeName();
        return createResult(codeName, { [key]: codeName === 'OK' ? items : [] });
    };

    const addPurchase = (productId, overrides) => {
        const purchase = {
            productIds: [productId],
            purchaseState: PURCHASE_STATES.PURCHASED,
            purchaseTime: clock.now().getTime(),
            purchaseToken: `token-${state.purchases.length}`,
            isAcknowledged: false,
            ...overrides,
        };
        state.purchases.push(purchase);
        return purchase;
    };

    const emitResult = (codeName, purchases = []) => emit('onPurchasesUpdated', createResult(codeName, { purchases }));

    const closeSheet = jest.fn((productId) => {
        if (SHEET_FAILURES[state.outcome]) return emitResult(SHEET_FAILURES[state.outcome]);
        const purchaseState = state.outcome === 'pending' ? PURCHASE_STATES.PENDING : PURCHASE_STATES.PURCHASED;
        return emitResult('OK', [{ ...addPurchase(productId, { purchaseState }) }]);
    });

    const nativeModule = {
        packageName: 'com.oakrise.app',
        addListener,
        startConnection: jest.fn(async () => {
            state.isConnected = true;
            return createResult('OK');
        }),
        queryProducts: jest.fn(async (productIds) => createListResult('products', productIds.map(createProduct))),
        queryPurchases: jest.fn(async () => createListResult('purchases', getOwnedPurchases())),
        acknowledgePurchase: jest.fn(async (purchaseToken) => {
            state.purchases.find((purchase) => purchase.purchaseToken === purchaseToken).isAcknowledged = true;
            return createResult('OK');
        }),
        launchBillingFlow: jest.fn(async (productId) => {
            closeSheet(productId);
            return createResult('OK');
        }),
    };

    const emitChange = () => emitResult('OK', getOwnedPurchases());

    return { nativeModule, state, addPurchase, closeSheet, emitResult, emitChange };
};
