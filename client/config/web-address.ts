import { apiUrl } from "./api-url";

/** The full address of a page of the web app, which the API's server also serves. */
export function webAddress(path: string): string {
  return apiUrl.replace(/\/api\/?$/, "") + path;
}
