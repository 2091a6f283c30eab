import { setStringAsync } from 'expo-clipboard'
import { i18n } from '@/lib/i18n'
import { toast } from '@/lib/toasts'

/** Many desktop browsers have no share sheet, so the web copies. */
export const shareText = async (message: string): Promise<void> => {
  if (await setStringAsync(message)) toast.success(i18n.t('common.copied'))
  else toast.error(i18n.t('common.notCopied'))
}
