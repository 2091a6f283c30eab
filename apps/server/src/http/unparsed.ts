/** Route options for a busy or long reply. It is typed by its schema, and is not parsed against it again. */
export const unparsedReply = {
  serializerCompiler: () => (reply: unknown) => JSON.stringify(reply),
}
