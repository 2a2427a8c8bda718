import { PLANS } from '../../services/billing';

/** The same ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS = { yearly: 'oakrise.yearly', monthly: 'oakrise.monthly', weekly: 'oakrise.weekly' };

export const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);

export const findPlan = (productId) => PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
