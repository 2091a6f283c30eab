import { StackActions } from '@react-navigation/native'
import { navigationRef } from '@/lib/navigation'

/** Goes back to the list. A screen that a link or a notification opened has none under it, and is replaced by it. */
export const showAllPets = (): void => navigationRef.dispatch(StackActions.popTo('Tracker'))
