const DATE_GLOB = "'[0-9][0-9][0-9][0-9]-[0-1][0-9]-[0-3][0-9]'";

export default `
CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    equipment TEXT NOT NULL CHECK (json_array_length(equipment) > 0),
    experience TEXT NOT NULL CHECK (experience IN ('new', 'some', 'regular')),
    sessionsPerWeek INTEGER NOT NULL CHECK (sessionsPerWeek BETWEEN 2 AND 4),
    jointFlags TEXT NOT NULL CHECK (json_valid(jointFlags)),
    stepTarget INTEGER NOT NULL CHECK (stepTarget BETWEEN 1000 AND 50000),
    stepSync INTEGER NOT NULL CHECK (stepSync IN (0, 1)),
    units TEXT NOT NULL CHECK (units IN ('kg', 'lb')),
    reminderTime TEXT CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]'),
    track TEXT NOT NULL CHECK (track IN ('foundations', 'main')),
    createdAt TEXT NOT NULL,
    ownedWeights TEXT,
    bands TEXT,
    impact TEXT NOT NULL CHECK (impact IN ('standard', 'heelDropsOnly', 'off')),
    lastExportAt TEXT,
    benchmarkOfferDismissedOn TEXT
) STRICT;
CREATE UNIQUE INDEX singleProfile ON profile ((id IS NOT NULL));

CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL CHECK (date GLOB ${DATE_GLOB}),
    weekStart TEXT NOT NULL CHECK (weekStart GLOB ${DATE_GLOB}),
    energy TEXT NOT NULL CHECK (energy IN ('low', 'steady', 'strong')),
    status TEXT NOT NULL CHECK (status IN ('planned', 'active', 'completed', 'abandoned')),
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    track TEXT NOT NULL CHECK (track IN ('foundations', 'main')),
    foundationsNumber INTEGER CHECK (foundationsNumber BETWEEN 1 AND 6),
    equipment TEXT,
    isAway INTEGER NOT NULL CHECK (isAway IN (0, 1)),
    priorImpactCount INTEGER NOT NULL CHECK (priorImpactCount >= 0),
    timer TEXT,
    source TEXT NOT NULL CHECK (source IN ('app', 'manual', 'strong', 'hevy')),
    title TEXT,
    importKey TEXT UNIQUE
) STRICT;
CREATE UNIQUE INDEX singleActiveSession ON sessions (status) WHERE status = 'active';
CREATE INDEX sessionsByDate ON sessions (date, startedAt);
CREATE INDEX sessionsByWeek ON sessions (weekStart, status);
CREATE INDEX sessionsByTrack ON sessions (track, status);

CREATE TABLE sessionExercises (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    exerciseId TEXT NOT NULL,
    originalExerciseId TEXT,
    "order" INTEGER NOT NULL CHECK ("order" >= 0),
    targetSets INTEGER NOT NULL CHECK (targetSets >= 0),
    targetReps INTEGER NOT NULL CHECK (targetReps BETWEEN 0 AND 100),
    targetLoad REAL CHECK (targetLoad BETWEEN 0 AND 300),
    reps INTEGER NOT NULL CHECK (reps BETWEEN 0 AND 100),
    block TEXT NOT NULL CHECK (block IN ('warmUp', 'impact', 'lift', 'coolDown')),
    loadType TEXT NOT NULL CHECK (loadType IN ('kg', 'band', 'bodyweight')),
    measure TEXT NOT NULL CHECK (measure IN ('reps', 'seconds')),
    reason TEXT,
    stateBefore TEXT,
    chosenNextLoad REAL CHECK (chosenNextLoad BETWEEN 0 AND 300),
    isSwappedOut INTEGER NOT NULL CHECK (isSwappedOut IN (0, 1)),
    importedName TEXT
) STRICT;
CREATE INDEX sessionExercisesBySession ON sessionExercises (sessionId, "order");
CREATE INDEX sessionExercisesByExercise ON sessionExercises (exerciseId, sessionId);

CREATE TABLE setLogs (
    id TEXT PRIMARY KEY,
    sessionExerciseId TEXT NOT NULL REFERENCES sessionExercises (id) ON DELETE CASCADE,
    setNo INTEGER NOT NULL CHECK (setNo >= 1),
    reps INTEGER NOT NULL CHECK (reps BETWEEN 0 AND 100),
    load REAL CHECK (load BETWEEN 0 AND 300),
    effort TEXT CHECK (effort IN ('easy', 'right', 'hard')),
    done INTEGER NOT NULL CHECK (done IN (0, 1)),
    seconds INTEGER CHECK (seconds BETWEEN 0 AND 86400),
    isWarmUp INTEGER NOT NULL CHECK (isWarmUp IN (0, 1)),
    UNIQUE (sessionExerciseId, setNo)
) STRICT;

CREATE TABLE liftStates (
    exerciseId TEXT PRIMARY KEY,
    workingLoad REAL CHECK (workingLoad BETWEEN 0 AND 300),
    lastProgressAt TEXT,
    reps INTEGER NOT NULL CHECK (reps BETWEEN 0 AND 100),
    targetReps INTEGER NOT NULL CHECK (targetReps BETWEEN 0 AND 100),
    hardCount INTEGER NOT NULL CHECK (hardCount >= 0),
    lastDoneOn TEXT CHECK (lastDoneOn GLOB ${DATE_GLOB}),
    reason TEXT
) STRICT;

CREATE TABLE rememberedSwaps (
    exerciseId TEXT PRIMARY KEY,
    replacementId TEXT NOT NULL CHECK (replacementId <> exerciseId)
) STRICT;

CREATE TABLE weeklyTargets (
    weekStart TEXT PRIMARY KEY CHECK (weekStart GLOB ${DATE_GLOB}),
    sessionsPerWeek INTEGER NOT NULL CHECK (sessionsPerWeek BETWEEN 2 AND 4),
    stepTarget INTEGER NOT NULL CHECK (stepTarget BETWEEN 1000 AND 50000)
) STRICT;

CREATE TABLE checkIns (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE CHECK (date GLOB ${DATE_GLOB}),
    sleep INTEGER NOT NULL CHECK (sleep BETWEEN 1 AND 5),
    mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
    joints INTEGER NOT NULL CHECK (joints BETWEEN 1 AND 5),
    hotFlashes INTEGER NOT NULL CHECK (hotFlashes BETWEEN 0 AND 20),
    note TEXT NOT NULL CHECK (length(note) <= 280)
) STRICT;

CREATE TABLE stepDays (
    date TEXT PRIMARY KEY CHECK (date GLOB ${DATE_GLOB}),
    steps INTEGER NOT NULL CHECK (steps BETWEEN 0 AND 200000),
    source TEXT NOT NULL CHECK (source IN ('sync', 'manual'))
) STRICT;

CREATE TABLE benchmarks (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('sitToStand30s', 'wallPushups', 'plank')),
    value REAL NOT NULL CHECK (value BETWEEN 0 AND iif(type = 'plank', 600, 100)),
    date TEXT NOT NULL CHECK (date GLOB ${DATE_GLOB})
) STRICT;
CREATE INDEX benchmarksByDate ON benchmarks (date);
`;
