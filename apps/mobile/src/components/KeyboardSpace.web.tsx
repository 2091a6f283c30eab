// A browser shrinks the window for its keyboard.
export { View as default } from 'react-native'
