module.exports = {
  presets: ["babel-preset-expo"],
  // Jest cannot run import().
  env: { test: { plugins: ["dynamic-import-node"] } },
};
