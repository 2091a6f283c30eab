export { Image as default } from 'expo-image'
