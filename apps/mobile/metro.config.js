const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper asks for an icon font for the icons built into its controls; it gets Lucide drawings instead.
config.resolver.resolveRequest = (context, name, platform) =>
  name === '@react-native-vector-icons/material-design-icons'
    ? { type: 'sourceFile', filePath: require.resolve('./shims/PaperGlyph.tsx') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
