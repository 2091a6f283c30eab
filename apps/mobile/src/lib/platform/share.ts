import { Share } from 'react-native'

/** Opens the system's share sheet. */
export const shareText = async (message: string): Promise<void> => void (await Share.share({ message }))
