module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    // Leaves the Paper components that the app never names out of its bundles.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
