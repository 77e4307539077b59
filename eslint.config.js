const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-plugin-prettier/recommended');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer may import only the layers after it.
const LAYERS = [
    ['app'],
    ['components'],
    ['hooks', 'contexts'],
    ['stores'],
    ['services'],
    ['music'],
];

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Only dev/ and tests may import dev/.' };
const IMPURE_IMPORTS = {
    group: ['react', 'react-*', 'expo*', 'zustand', 'node:*'],
    message: 'src/music is pure: no React and no I/O.',
};

function restrictImports(files, patterns) {
    return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function createLayerConfig(directories, layerIndex) {
    const higherLayers = LAYERS.slice(0, layerIndex).flat();
    return restrictImports(
        directories.map((directory) => `src/${directory}/**`),
        [
            DEV_IMPORTS,
            { group: ['../*'], message: 'Import other directories through their @ alias.' },
            ...higherLayers.map((layer) => ({
                group: [`@/${layer}/**`],
                message: `src/${directories[0]} may not import the higher layer src/${layer}.`,
            })),
            ...(directories.includes('music') ? [IMPURE_IMPORTS] : []),
        ],
    );
}

module.exports = defineConfig([
    globalIgnores([
        '**/dist/',
        '**/.expo/',
        '**/generated/',
        '**/expo-env.d.ts',
        'android/',
        'build/',
        'ios/',
        'test-results/',
    ]),
    expo,
    prettier,
    { ...restrictImports(['**/*.{ts,tsx}'], [DEV_IMPORTS]), ignores: ['{dev,e2e,test}/**'] },
    LAYERS.map(createLayerConfig),
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            // These parse every imported package to check what TypeScript already checks.
            'import/default': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.config.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
]);
