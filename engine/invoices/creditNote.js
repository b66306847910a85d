import { negate } from '../money.js';

const FIGURES = ['discount', 'net', 'touristTax', 'tax', 'total', 'paid', 'due'];

export const referenceTo = ({ id, number, issueDate }) => ({ id, number, issueDate });

/** The document that undoes an invoice: the same parties and lines, and every figure negated. */
export function creditNoteFor(invoice, numbered) {
  const { id, createdAt, updatedAt, revision, ...copied } = invoice;
  return {
    ...copied,
    ...numbered,
    ...Object.fromEntries(FIGURES.map((figure) => [figure, negate(invoice[figure])])),
    kind: 'creditNote',
    credits: referenceTo(invoice),
    replaces: null,
    lines: invoice.lines.map((line) => ({
      ...line,
      quantity: -line.quantity,
      net: negate(line.net),
    })),
    vat: invoice.vat.map(({ rate, net, tax }) => ({ rate, net: negate(net), tax: negate(tax) })),
  };
}
