/** The chat's socket events. They stand apart from the schemas, which the app loads only with the chat screens. */
export const MESSAGE_SEND = 'message:send'
export const MESSAGE_NEW = 'message:new'
export const CONVERSATION_READ = 'conversation:read'
