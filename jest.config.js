const createTransformOptions = (platform) => ({
    transform: {
        '\\.m?[jt]sx?$': [
            'babel-jest',
            {
                presets: ['babel-preset-expo'],
                plugins: ['@babel/plugin-transform-dynamic-import'],
                caller: { name: 'metro', bundler: 'jest', platform },
            },
        ],
    },
    transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|uuid))'],
});

const nodeProject = {
    ...createTransformOptions('ios'),
    displayName: 'node',
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: process.env.TZ === 'America/Los_Angeles' ? [] : ['losAngeles'],
};

const createPhoneProject = (platform) => ({
    ...createTransformOptions(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/screens/(screens|${platform}).test.jsx`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/screens/setup.js'],
});

module.exports = {
    testTimeout: 180000,
    maxWorkers: '100%',
    projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
};
