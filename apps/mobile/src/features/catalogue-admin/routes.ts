import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    EditItem: { itemId?: string } | undefined
    ImportSheet: undefined
  }
}

export const catalogueAdminRoutes: ScreenRoutes = {
  EditItem: { path: 'moderation/item', load: () => require('./EditItemScreen').default },
  ImportSheet: { path: 'moderation/import', load: () => require('./ImportSheetScreen').default },
}
