/** Holds the address of a server that the preview uses instead of the dev server on port 8000. */
export const API_URL_STORAGE_KEY = 'dev.apiUrl';

/** Present in localStorage when a test or screenshot run hides the dev toolbar. */
export const TOOLBAR_HIDDEN_STORAGE_KEY = 'dev.isToolbarHidden';

/** Present in localStorage when a benchmark needs more storage than localStorage's quota. */
export const LARGE_STORAGE_KEY = 'dev.hasLargeStorage';
