import { useState } from 'react';
import { useStores } from '../../context/StoresContext';
import { useSubmit } from '../../context/useAction';
import { createCheckInForm, parseCheckInForm } from '../../training/checkInForm';

/** Follows `date` and its stored `checkIn` until she edits a field; from then on the form keeps its own date. */
export const useCheckInForm = ({ date, checkIn, onSaved }) => {
    const { checkIns } = useStores();
    const [editedForm, setEditedForm] = useState(null);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const form = editedForm ?? createCheckInForm(date, checkIn);
    const parsed = parseCheckInForm(form);

    const save = useSubmit(async () => {
        await checkIns.saveCheckIn(parsed.checkIn);
        setEditedForm(null);
        setIsSubmitted(false);
        onSaved();
    });

    return {
        form,
        hasChanges: editedForm !== null,
        errors: isSubmitted ? parsed.errors : { note: parsed.errors.note },
        changeForm: (changes) => setEditedForm((current) => ({ ...(current ?? form), ...changes })),
        submission: { ...save, run: () => (parsed.checkIn ? save.run() : setIsSubmitted(true)) },
    };
};
