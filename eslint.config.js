const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHARED_DIRECTORIES = ['utils', 'constants', 'assets'];

// Each source directory and the directories that it may import. See docs/architecture.md.
const ALLOWED_IMPORTS = {
    'index.js': ['app', 'device', ...SHARED_DIRECTORIES],
    device: ['services', 'modules', ...SHARED_DIRECTORIES],
    app: ['components', 'context', 'stores', 'training', 'content', ...SHARED_DIRECTORIES],
    components: ['context', ...SHARED_DIRECTORIES],
    context: ['stores', 'services', ...SHARED_DIRECTORIES],
    stores: ['database', 'transfer', 'services', 'training', 'content', ...SHARED_DIRECTORIES],
    database: SHARED_DIRECTORIES,
    transfer: ['training', ...SHARED_DIRECTORIES],
    training: SHARED_DIRECTORIES,
    content: SHARED_DIRECTORIES,
    services: SHARED_DIRECTORIES,
    modules: [],
    utils: ['constants', 'assets'],
    constants: ['assets'],
    assets: [],
};
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'scripts'];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
    target,
    from: ALL_DIRECTORIES.filter((directory) => directory !== target && !allowed.includes(directory)),
    message: `${target} may import only: ${allowed.join(', ') || 'nothing'}.`,
}));

const INTL_APIS_MISSING_IN_HERMES = ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'];

module.exports = [
    ...expoConfig,
    { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'playwright-report/'] },
    {
        rules: {
            'import/no-restricted-paths': [
                'error',
                { basePath: __dirname, zones: [...importZones, { target: 'dev', from: ['test'] }] },
            ],
            'no-restricted-imports': [
                'error',
                ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter', 'react-native-calendars'].map(
                    (name) => ({ name, message: 'Import by subpath: the package index bundles every module.' }),
                ),
                { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet.' },
            ],
            'no-restricted-properties': [
                'error',
                ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
                    object: 'Intl',
                    property,
                    message: 'Hermes does not implement it.',
                })),
                { property: 'toSorted', message: 'Hermes does not implement it.' },
            ],
        },
    },
    {
        files: ['{training,transfer,database,content,services,stores}/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: [
                        { name: 'date-fns', message: 'Import by subpath: the package index bundles every module.' },
                    ],
                    patterns: [{ regex: '^@?(react|expo)', message: 'This layer has no React or Expo dependency.' }],
                },
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
                    message: 'Take the time as an argument or from the clock service.',
                },
            ],
        },
    },
    {
        files: ['test/**', 'scripts/**', 'plugins/**', 'dev/{bench,commands,node}/**', '**/*.config.js'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
    },
];
