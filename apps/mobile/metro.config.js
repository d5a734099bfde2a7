const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push("woff2");

// In a browser the same icons as plain SVG draw several times faster than through react-native-svg.
config.resolver.resolveRequest = (context, name, platform) => {
  const icon = platform === "web" && /^lucide-react-native\/icons\/(.+)/.exec(name)?.[1];
  return context.resolveRequest(context, icon ? `lucide-react/icons/${icon}` : name, platform);
};

module.exports = config;
