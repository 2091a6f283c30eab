import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    ItemDetail: { itemId: string; form?: string }
  }
}

export const valuesRoutes: ScreenRoutes = {
  ItemDetail: 'items/:itemId',
}
