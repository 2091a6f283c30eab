import { Component, type ReactNode } from 'react'
import { View } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import { i18n } from '@/lib/i18n'

/** Offers a fresh start in place of a blank page when a screen throws. React has no hook for this. */
export default class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false }

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true }
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children
    return (
      <View className="bg-page flex-1 justify-center p-4">
        <EmptyState icon="bandage-outline" title={i18n.t('common.crashed')}>
          <Button label={i18n.t('common.tryAgain')} onPress={() => this.setState({ hasCrashed: false })} />
        </EmptyState>
      </View>
    )
  }
}
