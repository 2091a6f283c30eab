import { BIG_CHANGE_PERCENT } from '@pet-trade/core'
import { confirm } from '@/lib/confirm'
import { i18n } from '@/lib/i18n'

export const confirmBigChange = (message: string): Promise<boolean> =>
  confirm({
    title: i18n.t('catalogueAdmin.bigTitle', { percent: BIG_CHANGE_PERCENT }),
    message,
    action: i18n.t('catalogueAdmin.bigAction'),
  })
