module.exports = (api) => {
  api.cache(true);
  // Paper's plugin imports each component alone, which keeps the rest out of the bundle.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
};
