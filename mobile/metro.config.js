const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper draws its own icons with this package; ours draws them with lucide.
const PAPER_ICONS = '@react-native-vector-icons/material-design-icons';

config.resolver.assetExts.push('woff2');

config.resolver.resolveRequest = (context, name, platform) => {
  if (name === PAPER_ICONS) {
    return { type: 'sourceFile', filePath: require.resolve('./components/ui/PaperIcon.tsx') };
  }
  // Its zod resolver asks for the CommonJS build, which would be bundled as a second copy.
  const asked = name === 'react-hook-form' ? { ...context, isESMImport: true } : context;
  return context.resolveRequest(asked, name, platform);
};

/** Every native build passes through here. Without an address, the app could only ever say that it is offline. */
function requireServerAddress() {
  if (/^https?:\/\/[^\s/]+\S*$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) return;
  throw new Error(
    'Set EXPO_PUBLIC_API_URL to your server’s address, such as https://crew.example.com, in mobile/.env',
  );
}

config.transformer.getTransformOptions = async (_entries, { platform }) => {
  if (platform === 'ios' || platform === 'android') requireServerAddress();
  // A module then runs when it is first used, so start-up pays only for the first screen.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};

module.exports = config;
