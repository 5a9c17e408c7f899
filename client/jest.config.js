// These ship source that Node cannot run as it is.
const UNCOMPILED = "rn-swipe-button|@noble|@gorhom";
const SCRIPTS = "\\.[jt]sx?$";

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [compiled, ...others] = preset.transformIgnorePatterns;
  const [, babelOptions] = preset.transform[SCRIPTS];
  return {
    ...preset,
    transform: {
      ...preset.transform,
      [SCRIPTS]: ["<rootDir>/testing/transformer.js", babelOptions],
    },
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
