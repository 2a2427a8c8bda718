import { createStore } from 'zustand/vanilla';
import { toDateKey } from '../utils/dates';
import { UserError } from '../utils/UserError';

/** Holds today's local date, so that screens move on at midnight and after a change of time zone. */
export const createDayStore = ({ services: { clock } }) => {
    const getToday = () => toDateKey(clock.now());
    const state = createStore(() => ({ today: getToday() }));

    const refreshToday = () => state.setState({ today: getToday() });

    const assertNotFuture = (date) => {
        if (date > getToday()) throw new UserError('That day has not happened yet. Choose today or an earlier day.');
    };

    return { state, getToday, refreshToday, assertNotFuture };
};
