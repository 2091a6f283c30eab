import type { ScreenLoader } from '@/lib/navigation'
import * as screens from './screens'

/** A phone has every screen in its bundle. A browser has to fetch these: see the .web file. */
export const later =
  (name: keyof typeof screens): ScreenLoader =>
  () =>
    screens[name] as ReturnType<ScreenLoader>

export const useSecondScriptAhead = (): void => {}
