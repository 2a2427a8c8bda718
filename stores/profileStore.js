import { createStore } from 'zustand/vanilla';
import { DEFAULT_STEP_TARGET } from '../constants/domain';
import {
    insertProfile,
    selectProfile,
    selectWeeklyTargets,
    updateProfile,
    upsertWeeklyTarget,
} from '../database/profile';
import { getTrackForExperience } from '../training/planning/foundations';
import { getTargetChanges, getWeekRecordRange } from '../training/week';

const DISCLAIMER_KEY = 'oakrise:disclaimerSeen';

// Equipment and experience have no default: she must answer them.
const DEFAULT_ANSWERS = {
    equipment: [],
    experience: null,
    sessionsPerWeek: 3,
    jointFlags: [],
    impact: 'standard',
    stepTarget: DEFAULT_STEP_TARGET,
    stepSync: false,
    ownedWeights: null,
    bands: null,
};

export const createProfileStore = ({ services, database, day }) => {
    const { flags, clock, createId, system } = services;
    const defaultAnswers = { ...DEFAULT_ANSWERS, units: system.getDefaultUnits() };
    const state = createStore(() => ({ profile: null, isDisclaimerSeen: false, onboardingAnswers: defaultAnswers }));

    const loadState = async () => {
        const [profile, disclaimerFlag] = await Promise.all([
            database.read(selectProfile),
            flags.getItem(DISCLAIMER_KEY),
        ]);
        state.setState({ profile, isDisclaimerSeen: disclaimerFlag !== null });
    };

    const acceptDisclaimer = async () => {
        await flags.setItem(DISCLAIMER_KEY, 'true');
        state.setState({ isDisclaimerSeen: true });
    };

    const changeOnboardingAnswers = (changes) =>
        state.setState(({ onboardingAnswers }) => ({ onboardingAnswers: { ...onboardingAnswers, ...changes } }));

    const createProfile = async (answers) => {
        const profile = {
            ...defaultAnswers,
            ...answers,
            id: createId(),
            track: getTrackForExperience(answers.experience),
            createdAt: clock.now().toISOString(),
            reminderTime: null,
            lastExportAt: null,
            benchmarkOfferDismissedOn: null,
        };
        await database.write((connection) => insertProfile(connection, profile));
        state.setState({ profile, onboardingAnswers: defaultAnswers });
    };

    const saveChanges = async (changes) => {
        const profile = await database.write(async (connection) => {
            const previousProfile = await selectProfile(connection);
            const isExperienceChanged = changes.experience && changes.experience !== previousProfile.experience;
            const trackChange = isExperienceChanged ? { track: getTrackForExperience(changes.experience) } : {};
            const nextProfile = { ...previousProfile, ...trackChange, ...changes };
            await updateProfile(connection, nextProfile.id, nextProfile);

            const today = day.getToday();
            const weeklyTargets = await selectWeeklyTargets(connection, getWeekRecordRange(today).from);
            for (const target of getTargetChanges({ today, weeklyTargets, previousProfile, profile: nextProfile })) {
                await upsertWeeklyTarget(connection, target);
            }
            return nextProfile;
        });
        state.setState({ profile });
    };

    return {
        state,
        loadState,
        getProfile: () => state.getState().profile,
        acceptDisclaimer,
        clearDisclaimer: () => flags.removeItem(DISCLAIMER_KEY),
        changeOnboardingAnswers,
        createProfile,
        saveChanges,
    };
};
