import type { Me } from '@pet-trade/core/api/users'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import MenuCard from '@/components/MenuCard'
import MenuRow from '@/components/MenuRow'
import Spinner from '@/components/Spinner'
import Text from '@/components/Text'
import { deleteAccount } from '@/features/account/api'
import { forgetPlayer, signOut } from '@/features/account/leaving'
import { confirm } from '@/lib/confirm'
import { goTo, goToTab } from '@/lib/navigation'
import { toast } from '@/lib/toasts'

const finish = (message: string): void => {
  goToTab('Profile')
  toast.success(message)
}

export default function AccountSection({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'account.settings' })
  const signingOut = useMutation({ mutationFn: signOut, onSuccess: () => finish(t('signedOut')) })
  const deleting = useMutation({ mutationFn: () => deleteAccount().then(forgetPlayer), onSuccess: () => finish(t('deleted')) })

  const askToSignOut = async (): Promise<void> => {
    if (await confirm({ title: t('signOutTitle'), message: t('signOutWhy'), action: t('signOut') })) signingOut.mutate()
  }
  const askToDelete = async (): Promise<void> => {
    const question = { title: t('deleteTitle'), message: t('deleteWhy'), action: t('deleteAction'), isDestructive: true }
    if (await confirm(question)) deleting.mutate()
  }

  return (
    <MenuCard title={t('account')}>
      <Text variant="meta">{t('signedInAs', { email: me.email })}</Text>
      <MenuRow icon="ban-outline" label={t('blocked')} onPress={() => goTo('BlockedPlayers')} />
      <MenuRow icon="log-out-outline" label={t('signOut')} onPress={askToSignOut} />
      {deleting.isPending ? (
        <Spinner />
      ) : (
        <MenuRow isDestructive icon="trash-outline" label={t('delete')} onPress={askToDelete} />
      )}
    </MenuCard>
  )
}
