import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** A layer of the app imports only the layers after it. */
const APP_LAYERS = ['app', 'widgets', 'features', 'entities', 'shared'];

/** A domain of the server imports only the domains of later rows. */
const SERVER_DOMAIN_ROWS = [['reports', 'privacy'], ['assessments', 'wellbeing'], ['content'], ['accounts'], ['audit']];

function restrictWorkspaces(workspaces) {
    return {
        regex: `^(@nookwell/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
        message: `This workspace must not import ${workspaces.join(', ')}.`,
    };
}

function restrictImports(files, patterns) {
    return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const libraryIndexPattern = {
    regex: '^(date-fns|date-fns-tz|date-fns/locale|@expo/vector-icons|@expo-google-fonts/manrope)$',
    allowTypeImports: true,
    message: 'Import one function, locale, icon set or font weight; the index adds all to the bundle or the heap.',
};

const mobilePatterns = [
    restrictWorkspaces(['server', 'dev']),
    { regex: '^react-native-web', message: 'react-native-web belongs to the preview in dev.' },
    libraryIndexPattern,
];

const layerConfigs = APP_LAYERS.slice(1).map((layer, index) => {
    const upperLayers = APP_LAYERS.slice(0, index + 1);
    return restrictImports(
        [`mobile/src/${layer}/**`],
        [
            ...mobilePatterns,
            {
                regex: `^(@|(\\.\\./)+)(${upperLayers.join('|')})(/|$)`,
                message: `The ${layer} layer must not import ${upperLayers.join(', ')}.`,
            },
        ]
    );
});

const serverPatterns = [restrictWorkspaces(['mobile', 'dev']), libraryIndexPattern];

const domainConfigs = SERVER_DOMAIN_ROWS.flatMap((domains, rowIndex) =>
    domains.map(domain => {
        const restrictedDomains = SERVER_DOMAIN_ROWS.slice(0, rowIndex + 1)
            .flat()
            .filter(name => name !== domain);
        return restrictImports(
            [`server/src/modules/${domain}/**`],
            [
                ...serverPatterns,
                {
                    regex: `^(\\.\\./)+(modules/)?(${restrictedDomains.join('|')})/`,
                    message: `The ${domain} domain must not import ${restrictedDomains.join(', ')}.`,
                },
            ]
        );
    })
);

export default defineConfig(
    globalIgnores(['**/dist', '**/.expo', 'screenshots', '**/test-results', 'mobile/ios', 'mobile/android']),
    {
        files: ['mobile/**', 'dev/app/**'],
        extends: [expoConfig],
        // tsc checks what these rules check, and they parse every imported package to do it.
        rules: {
            'import/export': 'off',
            'import/default': 'off',
            'import/namespace': 'off',
            'import/no-duplicates': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx,js,cjs,mjs}'],
        extends: [typescriptEslint.configs.recommended],
        rules: {
            eqeqeq: 'error',
            'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
        },
    },
    {
        files: ['**/*.cjs', 'mobile/*.js', 'mobile/test/**'],
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    { files: ['mobile/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    restrictImports(['contract/**'], [restrictWorkspaces(['mobile', 'server', 'dev']), libraryIndexPattern]),
    restrictImports(['server/**'], serverPatterns),
    domainConfigs,
    restrictImports(['server/test/**', 'server/**/*.test.ts'], [restrictWorkspaces(['mobile'])]),
    restrictImports(['mobile/**'], mobilePatterns),
    layerConfigs
);
