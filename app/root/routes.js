// Each screen's module is evaluated when the screen first opens, which keeps launch short.

const DOCUMENT_ROUTES = {
    Legal: () => require('../access/LegalScreen').default,
    Safety: () => require('../learn/SafetyScreen').default,
};

const SETTINGS_ROUTES = {
    Settings: () => require('../settings/SettingsScreen').default,
    EditProfile: () => require('../settings/EditProfileScreen').default,
    RememberedSwaps: () => require('../settings/RememberedSwapsScreen').default,
    Import: () => require('../data/ImportScreen').default,
    Steps: () => require('../steps/StepsScreen').default,
};

const getPaywallScreen = () => require('../access/PaywallScreen').default;

/** The screens that exist at each stage. The first is where the stage opens. */
export const ROUTES_BY_STAGE = {
    welcome: { Welcome: () => require('../onboarding/WelcomeScreen').default, ...DOCUMENT_ROUTES },
    onboarding: { Onboarding: () => require('../onboarding/OnboardingScreen').default, ...DOCUMENT_ROUTES },
    unsubscribed: { Subscribe: getPaywallScreen, ...SETTINGS_ROUTES, ...DOCUMENT_ROUTES },
    main: {
        Tabs: () => require('../(tabs)/TabNavigator').default,
        Paywall: getPaywallScreen,
        EnergyDial: () => require('../planning/EnergyDialScreen').default,
        Lesson: () => require('../planning/LessonScreen').default,
        Session: () => require('../session/SessionScreen').default,
        Summary: () => require('../summary/SummaryScreen').default,
        Library: () => require('../exercises/LibraryScreen').default,
        ExerciseDetail: () => require('../exercises/ExerciseDetailScreen').default,
        History: () => require('../history/HistoryScreen').default,
        PastSession: () => require('../history/PastSessionScreen').default,
        EditSession: () => require('../history/EditSessionScreen').default,
        CheckInHistory: () => require('../checkIn/CheckInHistoryScreen').default,
        Benchmark: () => require('../benchmarks/BenchmarkScreen').default,
        BenchmarkTest: () => require('../benchmarks/BenchmarkTestScreen').default,
        Report: () => require('../report/ReportScreen').default,
        Article: () => require('../learn/ArticleScreen').default,
        ...SETTINGS_ROUTES,
        ...DOCUMENT_ROUTES,
    },
};
