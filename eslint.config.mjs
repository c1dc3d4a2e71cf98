import js from '@eslint/js';
import nx from '@nx/eslint-plugin';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];

// A layer may import only the layers before it.
const APP_LAYERS = [
  'domain',
  'protocol',
  'data-access',
  'service',
  'core',
  'tokens',
  'ui',
  'member-ui',
  'feature',
  'shell',
  'phone-app',
].map((name) => `layer:${name}`);

const DEPENDENCY_CONSTRAINTS = [
  ...APP_LAYERS.map((sourceTag, index) => ({
    sourceTag,
    onlyDependOnLibsWithTags: APP_LAYERS.slice(0, index),
  })),
  ...['domain', 'protocol', 'data-access', 'service', 'tokens', 'server'].map((name) => ({
    sourceTag: `layer:${name}`,
    bannedExternalImports: ['react', 'react-*', 'expo*', 'realm'],
  })),
  { sourceTag: 'layer:server', onlyDependOnLibsWithTags: ['layer:protocol'] },
  { sourceTag: 'layer:relay-app', onlyDependOnLibsWithTags: ['layer:protocol', 'layer:server'] },
];

// Metro does not tree-shake, so a package index adds the whole package to the bundle.
const PACKAGE_INDEX_IMPORTS = [
  { name: 'date-fns', message: 'Import one function, as in date-fns/addDays.' },
  { name: 'lucide-react-native', message: 'Import one icon, as in lucide-react-native/icons/x.' },
].map((restriction) => ({ ...restriction, allowTypeImports: true }));

export default defineConfig(
  globalIgnores(['**/dist', '**/generated', '**/.expo', '.nx', 'tmp', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { '@nx': nx },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@nx/enforce-module-boundaries': ['error', { depConstraints: DEPENDENCY_CONSTRAINTS }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'libs/**/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      // Device logs are readable outside the app, and errors can quote user content.
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: PACKAGE_INDEX_IMPORTS }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name="Pressable"]:not(:has(JSXAttribute[name.name="role"]))',
          message: 'A Pressable needs a role for screen readers.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: [...TEST_FILES, '{dev,test,apps/mobile-e2e}/**/*.{ts,tsx}'],
    rules: { '@nx/enforce-module-boundaries': 'off' },
  },
  { files: ['**/*.test.{ts,tsx}'], extends: [jest.configs['flat/recommended']] },
);
