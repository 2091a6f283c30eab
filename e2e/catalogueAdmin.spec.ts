import { readFile } from 'node:fs/promises'
import sharp from 'sharp'
import { expect, test } from './support/fixtures'
import { expectToast } from './support/toasts'

const itemOn = async (server, itemId) => (await server.context.catalogue.current()).byId.get(itemId)
const press = (page, name) => page.getByRole('button', { name, exact: true }).click()
const field = (page, name) => page.getByRole('textbox', { name, exact: true })

const chooseFile = async (page, button, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)])
  await chooser.setFiles(file)
}
const csv = (text) => ({ name: 'values.csv', mimeType: 'text/csv', buffer: Buffer.from(text) })

test('a moderator changes a value, confirms the size of the change, and an open app fetches it', async ({ server, device }) => {
  const player = await device(await server.addPlayer())
  const page = await device(await server.addPlayer({ moderator: true }), '/moderation/item')
  await press(page, 'Edit an existing item')
  await page.getByRole('dialog').getByPlaceholder('Search items').fill('frost dragon')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Frost Dragon/ })
    .first()
    .click()
  await expect(field(page, 'Name')).toHaveValue('Frost Dragon')

  await field(page, 'FR value').fill('9,999')
  await field(page, 'FR external value').fill('1,7')
  await press(page, 'Save')
  await expect(page.getByText(/^FR value: .* to 9,999$/)).toBeVisible()
  const refetch = player.waitForResponse((response) => response.url().endsWith('/api/items') && response.status() === 200)
  await press(page, 'Yes, change')
  await expectToast(page, 'Frost Dragon is saved.')
  await refetch

  const { values, externalValues, estimatedForms } = await itemOn(server, 'frost-dragon')
  expect([values.FR, externalValues, estimatedForms.length]).toEqual([999_900_000, { FR: 170_000 }, 11])
})

test('a moderator adds an item with a picture', async ({ server, device }) => {
  const page = await device(await server.addPlayer({ moderator: true }), '/moderation/item')
  const buffer = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
    .png()
    .toBuffer()
  await field(page, 'Name').fill('Moon Scooter')
  await page.getByRole('radio', { name: 'Vehicle' }).click()
  await field(page, 'Value').fill('0.25')
  await chooseFile(page, 'Choose a picture', { name: 'scooter.png', mimeType: 'image/png', buffer })
  await expect(page.getByRole('button', { name: 'Remove picture' })).toBeVisible()
  await press(page, 'Save')
  await expectToast(page, 'Moon Scooter is saved.')

  const item = await itemOn(server, 'moon-scooter')
  expect(item).toMatchObject({ category: 'vehicle', values: { NP: 25_000 } })
  expect((await page.request.get(item.imageUrl)).headers()['content-type']).toBe('image/webp')
})

test('a sheet is refused, then asked about, previewed, applied, exported and undone', async ({ server, device }) => {
  const page = await device(await server.addPlayer({ moderator: true }), '/moderation/import')
  await chooseFile(page, 'Choose a file', csv('name,FR\nOwl,lots\n'))
  await expect(page.getByRole('alert')).toContainText('Row 2: "lots" is not a value')

  await chooseFile(
    page,
    'Choose another file',
    csv('Pet Name;Value;Type\nOwl;5000,5\nMoon Moth;2;pet\nFrost Dargon;7\nCrow;lots')
  )
  await page.getByRole('radio', { name: /^Fly and Ride/ }).click()
  await expect(page.getByRole('button', { name: 'Apply changes' })).toBeHidden()
  await page.getByRole('radio', { name: 'Yes, the same' }).click()
  await expect(page.getByText(/^Row 5: "lots".*Crow/)).toBeVisible()
  await expect(page.getByText(/ to 5,000\.5$/)).toBeVisible()
  expect(await itemOn(server, 'moon-moth')).toBeUndefined()

  await press(page, 'Apply changes')
  await press(page, 'Yes, change')
  await expectToast(page, 'The sheet is imported.')
  expect((await itemOn(server, 'moon-moth')).values).toEqual({ FR: 200_000 })

  await page.goto('/moderation/import')
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export our values')])
  expect(await readFile(await download.path(), 'utf8')).toContain('Moon Moth,pet,,,,,2,')
  await press(page, 'Undo this import')
  await press(page, 'Yes, undo')
  await expectToast(page, 'The import is undone.')
  await expect(page.getByText('Last import', { exact: true })).toBeHidden()

  await page.goto('/moderation/item')
  await field(page, 'Name').fill('moon')
  await page.getByRole('button', { name: /Moon Moth/ }).click()
  await page.getByRole('radio', { name: 'High' }).click()
  await page.getByRole('switch', { name: 'Retired' }).click()
  await press(page, 'Save')
  await expectToast(page, 'Moon Moth is saved.')
  expect(await itemOn(server, 'moon-moth')).toMatchObject({ isRetired: false, demand: 'high' })
})
