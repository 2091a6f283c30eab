import { useIsFocused } from '@react-navigation/native'
import { selectionAsync } from 'expo-haptics'
import { useEffect, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'
import type { PricedTrade } from './pricedTrade'
import { spokenOf } from './verdictText'

/** A tick and an announcement when the verdict changes in view. Browsers announce the verdict's live region instead. */
export const useVerdictFeedback = ({ explanation, reading }: PricedTrade): void => {
  const isFocused = useIsFocused()
  const told = useRef(explanation.verdict)

  useEffect(() => {
    if (!isFocused || told.current === explanation.verdict) return
    told.current = explanation.verdict
    if (explanation.verdict) void selectionAsync()
    AccessibilityInfo.announceForAccessibility(spokenOf(explanation, reading))
  }, [explanation, reading, isFocused])
}
