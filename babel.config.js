function createExpoPreset(options) {
  return ['babel-preset-expo', { jsxImportSource: 'nativewind', ...options }];
}

// Jest loads every module again for each test file, so there an import waits for its first use.
// Modules in test/ register hooks and mocks as they load, so their imports stay eager.
const JEST_OVERRIDE = {
  exclude: './test',
  presets: [createExpoPreset({ lazyImports: () => true })],
};

module.exports = (api) => ({
  presets: [createExpoPreset(), 'nativewind/babel'],
  overrides: api.env('test') ? [JEST_OVERRIDE] : [],
});
