// Babel would take minutes over the whole app from a cold cache, so it gets only what needs it.
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const { createTransformer } = require("babel-jest");
const { transformSync, version } = require("esbuild");

/** Flow types, and mocks that must be hoisted above the imports. */
const NEEDS_BABEL = /@(no)?flow\b|\bjest\.mock\(/;
const OWN_SOURCE = readFileSync(__filename, "utf8");

function withEsbuild(source, file, platform) {
  return transformSync(source, {
    sourcefile: file,
    loader: file.endsWith(".ts") ? "ts" : file.endsWith(".tsx") ? "tsx" : "jsx",
    format: "cjs",
    jsx: "automatic",
    sourcemap: file.includes("node_modules") ? false : "inline",
    supported: { "dynamic-import": false },
    define: { "process.env.EXPO_OS": JSON.stringify(platform) },
  });
}

exports.createTransformer = (options) => {
  const babel = createTransformer(options);
  const { platform } = options.caller;
  return {
    getCacheKey: (source, file, settings) =>
      NEEDS_BABEL.test(source)
        ? babel.getCacheKey(source, file, settings)
        : createHash("md5")
            .update([OWN_SOURCE, version, platform, file, source].join())
            .digest("hex"),
    process: (source, file, settings) =>
      NEEDS_BABEL.test(source)
        ? babel.process(source, file, settings)
        : { code: withEsbuild(source, file, platform).code },
  };
};
