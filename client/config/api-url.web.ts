/** The server that serves the web app also answers its calls. */
export const apiUrl = "/api";
