import type { SchemaEditor } from "../schema-editor";

type Loader = () => Promise<{ up(schema: SchemaEditor): Promise<void> }>;

/** Oldest first, each under its file's name. A released one never changes: add another. */
export const MIGRATIONS: Record<string, Loader> = {
  "0001-first-release": () => import("./0001-first-release"),
  "0002-index-names": () => import("./0002-index-names"),
  "0003-drop-pull-versions": () => import("./0003-drop-pull-versions"),
  "0004-former-names": () => import("./0004-former-names"),
  "0005-job-versions": () => import("./0005-job-versions"),
  "0006-offer-events": () => import("./0006-offer-events"),
  "0007-audit-texts": () => import("./0007-audit-texts"),
  "0008-delivery-units": () => import("./0008-delivery-units"),
  "0009-alert-causes": () => import("./0009-alert-causes"),
  "0010-amended-hours": () => import("./0010-amended-hours"),
  "0011-freight-on-board": () => import("./0011-freight-on-board"),
  "0012-withdrawals": () => import("./0012-withdrawals"),
  "0013-shift-gates": () => import("./0013-shift-gates"),
  "0014-former-settings": () => import("./0014-former-settings"),
  "0015-held-work": () => import("./0015-held-work"),
  "0016-loose-files": () => import("./0016-loose-files"),
};
