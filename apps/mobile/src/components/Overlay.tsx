import { useIsFocused } from '@react-navigation/native'
import { createContext, use, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useModalFocus } from '@/lib/platform/focus'
import { KeyboardSpace } from '@/lib/platform/keyboard'
import { Rising } from '@/lib/platform/motion'
import { coveredProps, overlays, useIsOnTop } from './pile'

const AT_BOTTOM = { justifyContent: 'flex-end', paddingTop: 16, marginBottom: 0 } as const
const PANEL = { width: '100%', maxWidth: 640, alignSelf: 'center', flexShrink: 1, elevation: 0, shadowOpacity: 0 } as const
const SIZES = { dialog: { maxWidth: 400 }, sheet: {}, fullSheet: { height: '100%' } } as const

interface OverlayProps {
  label: string
  kind: keyof typeof SIZES
  onClose: () => void
  children: ReactNode
}

/** As a context, a change of content does not redraw the modal around it. */
const Shown = createContext<ReactNode>(null)

const Content = (): ReactNode => use(Shown)

function Layer({ label, kind, onClose }: Omit<OverlayProps, 'children'>): ReactElement {
  const { t } = useTranslation()
  const panel = useRef<View>(null)
  const isOnTop = useIsOnTop(overlays)
  useModalFocus(panel, onClose, isOnTop)

  return (
    <KeyboardSpace testID="overlay" className="absolute inset-0" {...coveredProps(!isOnTop)}>
      <View className="flex-1 overflow-hidden">
        <Modal
          visible
          overlayAccessibilityLabel={t('common.backdrop')}
          onDismiss={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          style={kind === 'dialog' ? { padding: 20 } : AT_BOTTOM}
          contentContainerStyle={[PANEL, SIZES[kind]]}
        >
          <Rising style={{ flexGrow: 1, flexShrink: 1 }}>
            <View
              ref={panel}
              role="dialog"
              aria-label={label}
              aria-live="off"
              tabIndex={-1}
              className="web:outline-none shrink grow"
            >
              <Content />
            </View>
          </Rising>
        </Modal>
      </View>
    </KeyboardSpace>
  )
}

/** The base of sheets and dialogs: shown while mounted, and only while its screen is the one in view. */
export default function Overlay({ label, kind, onClose, children }: OverlayProps): ReactElement | null {
  // Typing would otherwise go on in the covered field.
  useLayoutEffect(() => Keyboard.dismiss(), [])
  return useIsFocused() ? (
    <Portal>
      <Shown value={children}>
        <Layer label={label} kind={kind} onClose={onClose} />
      </Shown>
    </Portal>
  ) : null
}
