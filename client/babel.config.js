module.exports = {
  presets: ["babel-preset-expo"],
  plugins: ["./babel-endpoints.js"],
  // Jest cannot run import().
  env: { test: { plugins: ["dynamic-import-node"] } },
};
