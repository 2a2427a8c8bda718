const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
};

module.exports = {
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: process.env.TZ === 'America/Los_Angeles' ? [] : ['losAngeles'],
    testTimeout: 60000,
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|uuid))'],
};
