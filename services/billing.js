/**
 * @typedef {'yearly'|'monthly'|'weekly'} Plan
 *
 * @typedef {object} PlanOffer
 * @property {Plan} plan
 * @property {string} storePrice The price as the store formats it.
 * @property {'week'|'month'|'year'} period
 *
 * @typedef {object} Entitlement A successful store response. When `active` is false, `plan` and `expiresAt`
 *     describe the last expired subscription, or are null if the store reports none.
 * @property {boolean} active
 * @property {Plan|null} plan
 * @property {string|null} expiresAt An estimate on Google Play: never display it as a renewal date.
 * @property {string} checkedAt
 *
 * @typedef {object} Billing Any outcome other than the documented result rejects with a BillingError.
 * @property {() => Promise<PlanOffer[]>} getPlans The plans that the store sells, in the order of PLANS.
 * @property {(plan: Plan) => Promise<Entitlement>} buy Returns an already active subscription without charging.
 * @property {() => Promise<Entitlement|null>} restore Null when nothing is active. May prompt for a sign-in.
 * @property {() => Promise<Entitlement>} getEntitlement Never prompts.
 * @property {(listener: () => void) => () => void} subscribe Calls `listener` when the store reports a change.
 * @property {(plan: Plan|null) => Promise<void>} openManagement Opens the store's subscription page.
 */

export const PLANS = ['yearly', 'monthly', 'weekly'];

export const PLAN_PERIODS = { yearly: 'year', monthly: 'month', weekly: 'week' };

export class BillingError extends Error {
    name = 'BillingError';

    /**
     * @param {'cancelled'|'pending'|'unreachable'|'refused'} code
     * @param {{cause?: unknown}} [options]
     */
    constructor(code, options) {
        super(`Billing request ended with code "${code}"`, options);
        this.code = code;
    }
}
