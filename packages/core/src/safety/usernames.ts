/** 3 to 20 letters or digits, with at most one inner underscore. */
export const isGameUsername = (text: string): boolean => /^(?=.{3,20}$)[a-z0-9]+(_[a-z0-9]+)?$/i.test(text)

/** Stands in for one that a moderator removed. It is no valid username, so a profile cannot be saved with it. */
export const REMOVED_USERNAME = '(removed)'

/** A username as typed, without the spaces or the @ around it. */
export const cleanUsername = (text: string): string => text.trim().replace(/^@/, '')

/** Usernames match whatever their case or a leading @. */
export const usernameKeyOf = (text: string): string => cleanUsername(text).toLowerCase()

/** A game username, or the `roblox_user_123` that the platform puts in place of a name it has taken away. */
export const isReportableUsername = (text: string): boolean => isGameUsername(text) || /^roblox_user_\d{1,20}$/i.test(text)
