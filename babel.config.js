module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Release bundles take only the Paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
