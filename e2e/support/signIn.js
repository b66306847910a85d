/** Signs in through the first screen, in whichever language the device has. */
export async function signIn(page, { email, password }) {
  await page.goto('/');
  const passwordField = page.locator('input[type=password]');
  await passwordField.waitFor();
  await page.locator('input').first().fill(email);
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await passwordField.waitFor({ state: 'detached' });
}
