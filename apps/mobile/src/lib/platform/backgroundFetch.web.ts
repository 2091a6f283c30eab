/** A browser runs nothing of a page that is closed. */
export const defineBackgroundFetch = (): void => {}
export const setBackgroundFetch = (): void => {}
