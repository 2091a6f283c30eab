import { DAY_MS, MINUTE_MS } from '@pet-trade/core'
import { expect, test } from './support/fixtures'

test('analytics says when there is too little, then shows real trades in the viewer’s time zone', async ({ server, device }) => {
  const pro = await server.addPlayer({ pro: true })
  const page = await device(pro, '/analytics', { timezoneId: 'Asia/Kolkata' })
  await expect(page.getByText(/^Too little data so far/)).toHaveCount(5)

  // 10:40 UTC is 4:10 PM in India, where a whole number of hours would make it 3 PM.
  const createdAt = new Date((Math.floor(Date.now() / DAY_MS) - 3) * DAY_MS + 640 * MINUTE_MS)
  for (const completedVerdict of ['win', 'fair', 'fair', 'fair', 'lose', 'win', 'fair', 'fair', 'fair', 'win']) {
    await server.addTrade(pro, { createdAt, status: 'completed', completedAt: createdAt, completedVerdict })
  }
  await server.addTrade(pro)
  await page.reload()
  await expect(page.getByText(/^Busiest: \w+day, 4 PM your time/)).toBeVisible()
  for (const share of ['30%', '60%', '10%']) await expect(page.getByText(share, { exact: true })).toBeVisible()
  await page.getByRole('button', { name: 'Frost Dragon 1 trader' }).click()
  await expect(page.getByText('1 more than the day before')).toBeVisible()
})

test('a free player is offered Pro in place of analytics', async ({ server, device }) => {
  const page = await device(await server.addPlayer(), '/analytics')
  await expect(page.getByRole('button', { name: 'See Pro' })).toBeVisible()
})
