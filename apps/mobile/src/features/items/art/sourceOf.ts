/** The image for a picture, an emblem or a variant's halo. build/itemArt.js writes them when Metro starts. */
// eslint-disable-next-line @typescript-eslint/no-require-imports -- The type check runs before that.
export const sourceOf = (name: string): number => require('../../../../generated/itemArt')[name]()
