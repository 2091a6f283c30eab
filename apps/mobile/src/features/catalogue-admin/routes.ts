import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    EditItem: { itemId?: string } | undefined
    ImportSheet: undefined
  }
}

export const catalogueAdminRoutes: ScreenRoutes = {
  EditItem: 'moderation/item',
  ImportSheet: 'moderation/import',
}
