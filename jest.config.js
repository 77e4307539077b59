const moduleNameMapper = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@content/(.*)$': '<rootDir>/content/$1',
    '^@engine/(.*)$': '<rootDir>/modules/audio-engine/src/$1',
    '^@modules/(.*)$': '<rootDir>/modules/$1',
};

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
    ],
};
