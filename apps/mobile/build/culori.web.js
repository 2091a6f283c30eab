// A browser reads any CSS colour as it is, so Uniwind need not rewrite them as hex.
export const parse = () => undefined
