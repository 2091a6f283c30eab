import type { ScreenRoutes } from '@/lib/navigation'

export const feedRoutes: ScreenRoutes = {}
