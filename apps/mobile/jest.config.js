const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@tamagui",
  "@shopify",
  "gifted-charts-core",
  "lucide",
];

function project(platform) {
  const { transform, moduleNameMapper, setupFiles, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  // Jest takes these only at the top level.
  delete preset.watchPlugins;
  delete preset.passWithNoTests;
  delete preset.maxWorkers;
  const babel = Object.values(transform).find(
    (entry) => Array.isArray(entry) && entry[0].includes("babel-jest"),
  );
  return {
    ...preset,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    transform: { ...transform, "\\.mjs$": babel },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join("|")})`],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/support/no-styles.js",
      ...moduleNameMapper,
      "^@/(.*)$": "<rootDir>/$1",
    },
    setupFiles: [...setupFiles, "@shopify/flash-list/jestSetup", "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  };
}

// A test file's first render compiles the whole app, which is slow without Jest's cache.
module.exports = { projects: [project("ios"), project("android")], testTimeout: 180_000 };
