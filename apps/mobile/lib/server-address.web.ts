/** The server that sent the page also serves the API. */
export const SERVER_URL: string = window.location.origin;
