import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const project = (name: string, include: string[]) => ({
  extends: true as const,
  test: { name, include },
});

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("client", import.meta.url)) } },
  test: {
    // Loading the server for each file would take longer than its tests do.
    isolate: false,
    // Jest runs these, under the phone presets.
    exclude: ["**/node_modules/**", "**/*.phone.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      project("core", ["core/src/**/*.test.ts"]),
      project("server", ["server/src/**/*.test.ts"]),
      project("client", ["client/**/*.test.ts"]),
      project("system", ["e2e/**/*.test.ts"]),
    ],
  },
});
