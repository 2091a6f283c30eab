import type { ScreenRoutes } from '@/lib/navigation'

declare module '@/lib/navigation' {
  interface StackParams {
    Tracker: undefined
    AddPet: undefined
    Pet: { id: string }
    EditPet: { id: string }
    GrowthTable: undefined
  }
}

export const trackerRoutes: ScreenRoutes = {
  Tracker: 'pets',
  AddPet: 'pets/new',
  Pet: 'pets/:id',
  EditPet: 'pets/:id/edit',
  GrowthTable: 'moderation/growth',
}
