import { expect } from '@playwright/test'

export const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click()

/** Goes through the open Sign In screen with the code that a local server shows. A first sign-in takes `names`. */
export const signInOnScreen = async (page, email, names) => {
  await page.getByLabel('E-mail address').fill(email)
  await press(page, 'Send me a code')
  const [code] = /\d{6}/.exec(await page.getByText('Your code is').innerText())
  await page.getByLabel('Code', { exact: true }).fill(code)
  await page.keyboard.press('Enter')
  if (names) {
    await page.getByLabel('Display name').fill(names.displayName)
    await page.getByLabel('Game username').fill(names.gameUsername)
    await page.getByRole('radio', { name: 'Apr' }).click()
    await page.getByLabel('Year of birth').fill('2009')
    await press(page, 'Start trading')
    await press(page, 'That is right')
  }
  await expect(page).not.toHaveURL(/sign-in/)
}
