module.exports = {
  // zustand's web build reads import.meta, which a classic script cannot hold.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // Leaves the Paper components that the app never uses out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
