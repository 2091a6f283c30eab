// Uniwind rewrites the colours that it can parse as hex, with a 110 KB library. A browser reads any CSS colour as it is.
export const parse = (): undefined => undefined
