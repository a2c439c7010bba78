// Packages that ship untranspiled source or only ES modules.
const TRANSPILED_PACKAGES = [
  "@backpackapp-io",
  "@expo",
  "@formatjs",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify",
  "expo",
  "immer",
  "react-error-boundary",
  "react-native",
  "react-redux",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    clearMocks: true,
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file pays for transpiling its lazy imports when the cache is cold.
  testTimeout: 120_000,
};
