/** How many messages a player may send to someone who has never replied. */
export const MESSAGES_BEFORE_REPLY = 3

/** How many players someone may write to first. */
export const NEW_CHATS_A_DAY = { newAccount: 5, anyAccount: 50 } as const
