const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');

const VIEWS = './src/components/views';
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

// A layer may import only the layers after it.
const LAYERS = [
  './dev',
  './app',
  VIEWS,
  './src/components/blocks',
  './src/hooks',
  './src/store',
  './src/locale',
  './src/device',
  './src/api',
  './src/helpers',
];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
  })),
  { target: './index.ts', from: './dev' },
  {
    target: ['./src/components/atoms', './src/theme'],
    from: LAYERS.slice(0, -1),
  },
  ...readdirSync(VIEWS).map((view) => ({
    target: `${VIEWS}/${view}`,
    from: VIEWS,
    except: [`./${view}`],
    message:
      'A view never imports another view. Move the shared part to blocks.',
  })),
];

module.exports = defineConfig([
  {
    ignores: [
      'server/',
      '**/dist/',
      '**/.expo/',
      '.cache/',
      'src/api/schema.ts',
    ],
  },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      curly: 'error',
      // TypeScript checks these, without parsing every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            'Import lucide-react-native/icons/<name>: the barrel adds 2.5 MB.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
