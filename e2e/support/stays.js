// A covered screen stays in the page, so these look only at what is visible.
export const shown = (locator) => locator.filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, label) => shown(page.getByLabel(label, { exact: true }));

export const seeText = (page, text) => shown(page.getByText(text)).first().waitFor();

/** The text of a named part of the screen, such as "Price breakdown", on one line. */
export const textOf = async (page, name) =>
  (await page.getByRole('group', { name }).innerText()).replace(/\s+/g, ' ');

export const seeStatus = (page, status) =>
  page.getByRole('group', { name: 'Status' }).getByText(status, { exact: true }).waitFor();

/** Fills in the open reservation form. It opens with two adults, and with a lone unit chosen. */
export async function fillStay(page, { checkIn, checkOut, unit, ...guest }) {
  await field(page, 'Check-in').fill(checkIn);
  await field(page, 'Check-out').fill(checkOut);
  if (unit) await page.getByRole('radio', { name: unit }).click();
  await field(page, 'First name').fill(guest.firstName ?? 'Ana');
  await field(page, 'Last name').fill(guest.lastName ?? 'Đurđević');
}

/** Books a confirmed stay from Today or the Reservations tab, and ends on its detail. */
export async function bookStay(page, stay) {
  await button(page, 'New reservation').click();
  await fillStay(page, stay);
  await button(page, 'Save and confirm').click();
  await seeStatus(page, 'Confirmed');
}
