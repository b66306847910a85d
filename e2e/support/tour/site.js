/** A guest's way from the first page to a sent request, at `address`, with a mistake on the way. */
export async function tourBooking(page, address, { checkIn, checkOut }, look) {
  async function send(name, button = 'button') {
    const loaded = page.waitForEvent('load');
    await page.locator(button).first().click();
    await loaded;
    await look(page, name);
  }
  async function fill(values) {
    for (const [name, value] of Object.entries(values)) await page.fill(`[name="${name}"]`, value);
  }

  await page.goto(address);
  await look(page, 'home');
  await fill({ checkIn: checkOut, checkOut: checkIn, children: '1' });
  await send('search with a mistake');
  await fill({ checkIn, checkOut });
  await send('search');
  await send('stay', '[name="unitId"]');
  await page.getByRole('checkbox').check();
  await fill({ firstName: 'Jürgen', lastName: 'Weiß', email: 'j@example.com', promoCode: 'NONE' });
  await send('stay with a mistake');
  await fill({ promoCode: '' });
  await send('review');
  await send('request');
}

/** The pages that are no part of a booking. */
export async function tourOtherPages(page, { host, website }, look) {
  const pages = {
    preview: (await host.post('/website/preview', {})).path,
    'nothing free': `${website.url}/search?checkIn=2027-06-15&checkOut=2027-06-17&adults=2`,
    'unknown page': `${website.url}/nowhere`,
    'unknown website': '/sites/nobody',
  };
  for (const [name, address] of Object.entries(pages)) {
    await page.goto(address);
    await look(page, name);
  }
}
