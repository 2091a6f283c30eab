// A browser shrinks the window for its keyboard.
export { Fragment as KeyboardProvider } from 'react'
export { View as KeyboardSpace } from 'react-native'
