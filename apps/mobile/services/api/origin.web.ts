/** The server that serves the web build is also its API. */
export const API_ORIGIN = window.location.origin;
