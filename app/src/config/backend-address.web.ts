/** The backend serves the browser build itself. */
export const BACKEND_ADDRESS = window.location.origin;
