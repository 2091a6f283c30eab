import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Text from '@/components/Text'

export default function ListFooter(): ReactElement {
  const { t } = useTranslation()
  return (
    <Text variant="caption" className="px-4 pt-6 text-center">
      {t('common.notAffiliated')}
    </Text>
  )
}
