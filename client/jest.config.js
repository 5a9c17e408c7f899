// These ship source that Node cannot run as it is.
const UNCOMPILED = "rn-swipe-button|toastify-react-native|@noble|@gorhom";

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [compiled, ...others] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: ["<rootDir>/**/*.phone.test.ts?(x)"],
    transformIgnorePatterns: [compiled.replace("(?!(", `(?!(${UNCOMPILED}|`), ...others],
    setupFiles: [...preset.setupFiles, "<rootDir>/testing/native-modules.ts"],
  };
}

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/testing/global-setup.js",
  testTimeout: 120_000,
};
