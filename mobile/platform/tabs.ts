// A phone runs one copy of the app; these matter only among a browser's tabs.

/** Runs a job while no other tab runs one of the same name. */
export const withTabLock = <Result>(_name: string, job: () => Promise<Result>) => job();

/** Tells when another tab stores a key with this prefix. Returns the way to stop. */
export const onOtherTabWrite: (prefix: string, listener: () => void) => () => void = () => () => {};

/** Has the browser ask before the tab is closed. Returns the way to stop. */
export const askBeforeClosing = (): (() => void) => () => {};

/** Returns the browser to the entry of its history that its own Back button has just left. */
export const undoBrowserBack = (): void => {};
