const moduleNameMapper = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@content/(.*)$': '<rootDir>/content/$1',
    '^@engine/(.*)$': '<rootDir>/modules/audio-engine/src/$1',
    '^@modules/(.*)$': '<rootDir>/modules/$1',
};

/** Renders the app as a phone would compile it, with the React Compiler and worklets. */
function createPhoneProject(platform) {
    const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
    const plugins = [require.resolve('./test/phones/transformDynamicImports')];
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/phones/*.test.tsx'],
        transform: { '^(?!.*node_modules).*\\.tsx?$': ['babel-jest', { caller, plugins }] },
        transformIgnorePatterns: [
            '/node_modules/(?!@?(react-native|expo)|@shopify|standard-navigation)',
        ],
        resolver: 'react-native-worklets/jest/resolver',
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            '@shopify/react-native-skia/jestSetup',
        ],
    };
}

module.exports = {
    testTimeout: 120_000,
    projects: [
        {
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/test/**/*.test.ts', '<rootDir>/modules/*/test/**/*.test.ts'],
            // Jest resolves globals through a slow sandbox proxy; sample loops call Math per frame.
            sandboxInjectedGlobals: ['Math'],
            moduleNameMapper,
        },
        createPhoneProject('android'),
        createPhoneProject('ios'),
    ],
};
