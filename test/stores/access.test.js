import { addMinutes } from 'date-fns/addMinutes';
import { openStores } from '../../stores/openStores';
import { getAccessLevel, mergeStoreAnswer } from '../../training/access';
import { openTestApp } from '../support/testApp';

const EXPIRES_AT = '2027-01-10T12:00:00.000Z';
const GRACE_END = new Date('2027-01-13T12:00:00.000Z');
const CACHED = {
    active: true,
    plan: 'monthly',
    expiresAt: EXPIRES_AT,
    checkedAt: '2027-01-01T00:00:00.000Z',
    isLapseSeen: false,
};
const NOTHING_OWNED = { active: false, plan: null, expiresAt: null };

const openUnsubscribed = async () => {
    const app = await openTestApp();
    await app.services.billing.setPurchase(null);
    await app.services.flags.removeItem('oakrise:entitlement');
    return { ...app, access: (await openStores(app.services)).access };
};

const openLapsed = async () => {
    const app = await openTestApp();
    await app.services.billing.setPurchase({ plan: 'weekly', expiresAt: EXPIRES_AT });
    app.setTime('2027-01-20T09:00');
    await app.stores.access.refreshEntitlement();
    return app;
};

describe('the access level', () => {
    test.each([
        [-1, 'active'],
        [0, 'active'],
        [1, 'lapsed'],
    ])('%d minutes from the end of the 3 days is %s', (minutes, expected) => {
        expect(getAccessLevel(CACHED, addMinutes(GRACE_END, minutes))).toBe(expected);
    });

    test('is none when the store has never known a subscription', () => {
        expect(getAccessLevel(mergeStoreAnswer(null, { ...NOTHING_OWNED, checkedAt: EXPIRES_AT }), GRACE_END)).toBe(
            'none',
        );
    });

    test('is lapsed, not none, when the store has forgotten an ended subscription', () => {
        const checkedAt = '2027-02-01T00:00:00.000Z';
        expect(getAccessLevel(mergeStoreAnswer(CACHED, { ...NOTHING_OWNED, checkedAt }), new Date(checkedAt))).toBe(
            'lapsed',
        );
    });

    test('counts the 3 days from a refund', () => {
        const checkedAt = '2027-01-02T00:00:00.000Z';
        expect(mergeStoreAnswer(CACHED, { ...NOTHING_OWNED, checkedAt }).expiresAt).toBe(checkedAt);
    });
});

describe('a lapse', () => {
    test.each(['available', 'unreachable'])(
        'holds after a restart with the clock set back and the store %s',
        async (billing) => {
            const app = await openLapsed();
            app.setTime('2027-01-08T09:00');
            app.settings.billing = billing;
            const { access } = await openStores(app.services);
            await access.refreshEntitlement();
            expect(access.getLevel()).toBe('lapsed');
        },
    );

    test('ends when the store says active', async () => {
        const { stores } = await openLapsed();
        await stores.access.buyPlan('monthly');
        expect(stores.access.getLevel()).toBe('active');
    });

    test('refuses a new session', async () => {
        const { stores } = await openLapsed();
        await expect(stores.session.startSession('steady')).rejects.toThrow('subscription');
    });
});

describe('a purchase', () => {
    test.each([
        ['unreachable', 'could not be reached'],
        ['refused', 'did not accept'],
        ['pending', 'waiting for approval'],
    ])('that is %s says so and changes nothing', async (billing, expectedMessage) => {
        const { access, settings } = await openUnsubscribed();
        settings.billing = billing;
        await expect(access.buyPlan('yearly')).rejects.toThrow(expectedMessage);
        expect(access.getLevel()).toBe('none');
    });

    test('that she cancels needs no message and changes nothing', async () => {
        const { access, settings } = await openUnsubscribed();
        settings.billing = 'cancelled';
        await access.buyPlan('yearly');
        expect(access.getLevel()).toBe('none');
    });

    test('made while the app was closed is found when the Paywall loads its plans', async () => {
        const { access, services } = await openUnsubscribed();
        await services.billing.setPurchase({ plan: 'yearly', expiresAt: EXPIRES_AT });
        await access.loadPlans();
        expect(access.getLevel()).toBe('active');
    });
});

test('a Restore that finds nothing says so', async () => {
    const { access } = await openUnsubscribed();
    await expect(access.restorePurchase()).rejects.toThrow('No active subscription');
});

test('start-up does not wait for the store', async () => {
    const { services } = await openTestApp();
    const silentBilling = { getEntitlement: () => new Promise(() => {}) };
    expect((await openStores({ ...services, billing: silentBilling })).access.getLevel()).toBe('active');
});

test('start-up succeeds when no flag can be written', async () => {
    const { services } = await openTestApp();
    services.flags.setItem = () => Promise.reject(new Error('disk full'));
    expect((await openStores(services)).access.state.getState().level).toBe('active');
});
