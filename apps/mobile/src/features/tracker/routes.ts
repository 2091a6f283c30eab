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
  Tracker: { path: 'pets', load: () => require('./TrackerScreen').default },
  AddPet: { path: 'pets/new', load: () => require('./AddPetScreen').default },
  Pet: { path: 'pets/:id', load: () => require('./PetScreen').default },
  EditPet: { path: 'pets/:id/edit', load: () => require('./EditPetScreen').default },
  GrowthTable: { path: 'moderation/growth', load: () => require('./GrowthTableScreen').default },
}
