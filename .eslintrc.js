module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'out/', 'test-results/'],
  rules: {
    'no-console': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    { files: ['*.js'], parserOptions: { requireConfigFile: false } },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    {
      // Command-line entry points print to the terminal.
      files: [
        '**/dev/**',
        '**/scripts/**',
        'bench/**',
        'server/backtest/**',
        'server/src/cli/**',
      ],
      rules: { 'no-console': 'off' },
    },
  ],
};
