// React Native for Web runs a dozen hooks for each of these. Most need none of them, and are drawn as bare DOM elements.
export { default as Pressable } from './bare/Pressable'
export { default as Text } from './bare/Text'
export { default as View } from './bare/View'
