import type { FastifyHelmetOptions } from "@fastify/helmet";

const GOOGLE_MAPS = ["https://*.googleapis.com", "https://*.gstatic.com", "https://*.google.com"];

/** For answers that no browser renders as a page. Helmet would build its longer set for each one. */
export const API_HEADERS = {
  "cache-control": "private, no-cache",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "cross-origin-resource-policy": "same-origin",
  "strict-transport-security": "max-age=31536000; includeSubDomains",
  "x-content-type-options": "nosniff",
};

export function securityHeaders(hasMapKey: boolean): FastifyHelmetOptions {
  const maps = hasMapKey ? GOOGLE_MAPS : [];
  return {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", ...maps],
        styleSrc: ["'self'", "'unsafe-inline'", ...maps],
        fontSrc: ["'self'", "data:", ...maps],
        // Photos and PDFs are fetched with a token, then shown from blob: addresses.
        imgSrc: ["'self'", "data:", "blob:", ...maps],
        connectSrc: ["'self'", "data:", "blob:", ...maps],
        frameSrc: ["'self'", "blob:"],
        workerSrc: ["'self'", "blob:"],
        // A first install is plain HTTP on the office network.
        upgradeInsecureRequests: null,
      },
    },
    // A map key restricted by site needs the page's origin.
    referrerPolicy: { policy: "strict-origin" },
  };
}
