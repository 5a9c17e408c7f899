export const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];
export const TESTS = [...TEST_FILES, "**/testing/**", "**/testing.ts", "**/test-firm.ts"];
