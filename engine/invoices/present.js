import { addAmounts, negate, toCents, ZERO } from '../money.js';
import { writerFor } from './wording.js';

const party = ({ name, addressText, taxId }, taxIdLabel) => ({
  name,
  details: [addressText, taxId && `${taxIdLabel}: ${taxId}`].filter(Boolean).join('\n'),
});

function describeLine(line, { words, date }) {
  if (line.kind === 'extra') return { title: line.name, detail: words[line.chargeBy] ?? '' };
  if (line.kind === 'discount') return { title: words.discount, detail: line.name };
  return {
    title: [words.accommodation, line.name].filter(Boolean).join(', '),
    detail: line.dates.map((each) => `${date(each.checkIn)} – ${date(each.checkOut)}`).join('\n'),
  };
}

function presentStay({ stay, buyer }, { words, date }) {
  const guest = !buyer.isLeadGuest && stay.guestName;
  return {
    name: [stay.propertyName, stay.unitName].filter(Boolean).join(', '),
    details: [
      guest && `${words.guest}: ${guest}`,
      stay.reference && `${words.reference}: ${stay.reference}`,
    ]
      .filter(Boolean)
      .join('\n'),
    facts: [
      { label: words.checkIn, value: date(stay.checkIn) },
      { label: words.checkOut, value: date(stay.checkOut) },
      { label: words.nights, value: String(stay.nights) },
      stay.guests && { label: words.guests, value: String(stay.guests) },
    ].filter(Boolean),
  };
}

function presentSums(invoice, { words, number, rate }) {
  const row = (label, amount) => ({ label, value: `${number(amount)} ${invoice.currency}` });
  const isOverpaid = toCents(invoice.due) < 0n;
  const balance = isOverpaid
    ? row(words.overpaid, negate(invoice.due))
    : row(words.due, invoice.due);
  return {
    subtotals: [
      row(words.netTotal, invoice.net),
      ...invoice.vat.map((each) => row(`${words.vat} ${rate(each.rate)}`, each.tax)),
      ...(invoice.touristTax === ZERO ? [] : [row(words.touristTax, invoice.touristTax)]),
    ],
    total: row(words.total, invoice.total),
    // A credit note asks for no payment, and what is refunded is a matter for the stay's payments.
    settlement: invoice.kind === 'invoice' ? [row(words.paid, invoice.paid), balance] : [],
  };
}

/** An invoice or credit note as the strings that stand on it, for the PDF and the app alike. */
export function presentInvoice(invoice) {
  const writer = writerFor(invoice.language);
  const { words, number, rate, date } = writer;
  const link = (kind) =>
    invoice[kind] && words[kind](invoice[kind].number, date(invoice[kind].issueDate));
  return {
    words,
    title: words[invoice.kind],
    number: invoice.number,
    issued: `${words.issueDate}: ${date(invoice.issueDate)}`,
    notices: [
      link('credits'),
      link('replaces'),
      invoice.notTaxInvoice && words.notTaxInvoice,
    ].filter(Boolean),
    seller: party(invoice.seller, words.sellerTaxId),
    buyer: party(invoice.buyer, words.buyerTaxId),
    stay: presentStay(invoice, writer),
    lines: invoice.lines.map((line) => ({
      ...describeLine(line, writer),
      quantity: number(line.quantity),
      unitPrice: number(line.unitPrice),
      rate: rate(line.taxRate),
      net: number(line.net),
    })),
    vat: invoice.vat.map((each) => ({
      rate: rate(each.rate),
      net: number(each.net),
      tax: number(each.tax),
      gross: number(addAmounts(each.net, each.tax)),
    })),
    ...presentSums(invoice, writer),
    footer: invoice.footer,
  };
}

/** What to call a document's file: its kind and number. */
export const fileNameOf = ({ kind, language, number }) =>
  `${writerFor(language).words[kind].replaceAll(' ', '-')}-${number}.pdf`;
