export const banned = (message, ...group) => ({ group, message });

export const restrictImports = (...patterns) => ({
  "no-restricted-imports": ["error", { patterns }],
});

export const restrictPaths = (...zones) => ({
  "import/no-restricted-paths": ["error", { zones: zones.flat() }],
});

export const TEST_CODE = {
  regex: String.raw`(^|/)(testing|test-firm|e2e|bench|demo)(/|$)|\.(test|spec)$|^(vitest|fast-check|@playwright/|@testing-library/)`,
  message: "Shipped code imports no test code.",
};
