/** One record per required list, without any field that has a default. */
export const createMinimalBackup = () => ({
    app: 'oakrise',
    formatVersion: 1,
    exportedAt: '2027-01-07T09:00:00.000Z',
    profile: {
        id: 'p1',
        equipment: ['dumbbells'],
        experience: 'some',
        sessionsPerWeek: 3,
        jointFlags: [],
        stepTarget: 6000,
        stepSync: false,
        units: 'kg',
        track: 'main',
        createdAt: '2027-01-01T09:00:00.000Z',
    },
    sessions: [
        { id: 's1', date: '2027-01-05', energy: 'steady', status: 'completed', startedAt: '2027-01-05T09:00:00.000Z' },
    ],
    sessionExercises: [
        { id: 'e1', sessionId: 's1', exerciseId: 'goblet-squat', order: 0, targetSets: 3, targetReps: 10 },
    ],
    setLogs: [{ id: 'l1', sessionExerciseId: 'e1', setNo: 1, reps: 10, done: true }],
    checkIns: [{ id: 'c1', date: '2027-01-05', sleep: 3, mood: 4, joints: 2, hotFlashes: 1 }],
    stepDays: [{ date: '2027-01-06', steps: 7000, source: 'manual' }],
    benchmarks: [{ id: 'b1', type: 'sitToStand30s', value: 14, date: '2027-01-02' }],
    liftStates: [{ exerciseId: 'goblet-squat' }],
});
