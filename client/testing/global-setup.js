const { execFileSync } = require("node:child_process");
const { join } = require("node:path");

module.exports = () => {
  const script = join(__dirname, "../../e2e/support/print-pulls.ts");
  process.env.DRIVER_PULLS = execFileSync(process.execPath, ["--import=tsx", script], {
    encoding: "utf8",
  });
};
