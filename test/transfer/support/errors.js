import { UserError } from '../../../utils/UserError';

/** Returns the message of the UserError that `action` throws, or null. Any other error propagates. */
export const captureUserMessage = (action) => {
    try {
        action();
        return null;
    } catch (error) {
        if (error instanceof UserError) return error.message;
        throw error;
    }
};
