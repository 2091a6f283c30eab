import { confirm } from './confirm'
import { i18n } from './i18n'
import { goTo } from './navigation'
import { currentMe, useDepartures } from './session'

let interrupted: (() => void) | undefined

useDepartures.subscribe(() => (interrupted = undefined))

/** Opens Sign In. `next` runs once the player is signed in and back where they were. */
export const openSignIn = (next?: () => void): void => {
  interrupted = next
  goTo('SignIn')
}

export const resumeAfterSignIn = (): void => {
  const next = interrupted
  interrupted = undefined
  next?.()
}

/** Runs the action, asking a guest to sign in first. */
export const whenSignedIn = async (action: () => void): Promise<void> => {
  if (currentMe()?.hasProfile) return action()
  const { t } = i18n
  const agreed = await confirm({ title: t('common.signInTitle'), message: t('common.signInWhy'), action: t('common.signIn') })
  if (agreed) openSignIn(action)
}

/** Runs the action for Pro, and shows anyone else the paywall. */
export const whenPro = (action: () => void): void => (currentMe()?.isPro ? action() : goTo('Paywall'))
