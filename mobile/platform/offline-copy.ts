/** Has a browser keep the app's own files, so that it opens with no network. A phone has them. */
export const keepOfflineCopy = () => {};
