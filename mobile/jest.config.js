const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// The phone is in the time zone of the fixtures' organisation, whatever the zone of the machine.
process.env.TZ = 'Europe/London';

const ADDITIONAL_TRANSFORMED_MODULES =
    'nativewind|@miblanchard|uuid|fast-check|pure-rand|yoga-layout|d3-shape|d3-path|p-limit|yocto-queue|p-timeout';

function createProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-reanimated/jest/resolver',
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        // The preset transforms no .mjs file, and d3 ships only those.
        transform: { '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
            pattern.replace('(?!(', `(?!(${ADDITIONAL_TRANSFORMED_MODULES}|`)
        ),
        moduleNameMapper: {
            // The Node build of axios, so that tests can reach a loopback server.
            '^axios$': require.resolve('axios'),
            '\\.css$': '<rootDir>/test/empty-stylesheet.js',
        },
    };
}

module.exports = {
    projects: [createProject('ios'), createProject('android')],
    testTimeout: 60_000,
};
