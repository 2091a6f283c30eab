import '@/styles/global.css'
import './wording'
import './backgroundWork'
import { useFonts } from 'expo-font'
import { useEffect, useState, type ReactElement } from 'react'
import { Platform } from 'react-native'
import { FONTS } from '@/styles/fonts'
import Providers from './Providers'
import { restoreDevice } from './restoreDevice'
import RootStack from './RootStack'
import Services from './Services'

export default function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONTS)
  const [isRestored, setIsRestored] = useState(false)
  useEffect(() => void restoreDevice().finally(() => setIsRestored(true)), [])

  // A browser swaps fonts in when they arrive. A phone lays text out once.
  const hasFonts = fontsLoaded || fontError || Platform.OS === 'web'
  if (!isRestored || !hasFonts) return null
  return (
    <Providers>
      <RootStack />
      <Services />
    </Providers>
  )
}
