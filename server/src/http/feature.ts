import type { Scope } from "./context";
import type { Registration } from "./hook";
import type { Route } from "./route";

/** All that one feature adds to the server. */
export interface Feature {
  routes: Route[];
  /**
   * Time-driven work. Every process runs it again and again, so it must be safe to repeat.
   * Its items go through `eachApart`, so that a bad row stops no other.
   */
  sweep?: (scope: Scope) => Promise<void>;
  /** What it does for the folders below it. */
  hooks?: Registration[];
}
