import Papa from 'papaparse';

import { ZERO } from '#engine';
import { writerFor } from '#engine/invoices/wording.js';

/** Without it, Excel reads UTF-8 as a Western code page and garbles "Đurđević". */
const BYTE_ORDER_MARK = '\ufeff';

/** A spreadsheet would run these as a formula, or read them as a number or date and drop zeros. */
const NOT_TAKEN_AS_TEXT = /^[=+\-@]|^[\d\s.,:/%eE+-]*\d[\d\s.,:/%eE+-]*$/;

function asText(text) {
  const line = text.replaceAll('\n', ', ');
  return NOT_TAKEN_AS_TEXT.test(line) ? `'${line}` : line;
}

/**
 * Invoices and credit notes as CSV, a row each, with net and VAT in columns per rate. A spreadsheet
 * set to a language with a decimal comma expects that comma, and semicolons between cells.
 */
export function registerCsv(documents, language) {
  const { words, rate } = writerFor(language);
  const { decimal } = words.marks;
  const amount = (value = ZERO) => value.replace('.', decimal);
  const rates = [...new Set(documents.flatMap(({ vat }) => vat.map((each) => each.rate)))];
  const at = (wanted, { vat }) => vat.find((each) => each.rate === wanted);

  const columns = [
    [words.number, (row) => asText(row.number)],
    [words.kind, (row) => words[row.kind]],
    [words.issueDate, (row) => row.issueDate],
    [words.refersTo, (row) => asText((row.credits ?? row.replaces)?.number ?? '')],
    [words.buyer, (row) => asText(row.buyer.name)],
    [words.buyerTaxId, (row) => asText(row.buyer.taxId)],
    [words.stay, ({ stay }) => asText(`${stay.propertyName}, ${stay.unitName}`)],
    [words.checkIn, (row) => row.stay.checkIn],
    [words.checkOut, (row) => row.stay.checkOut],
    ...rates
      .sort((a, b) => a - b)
      .flatMap((each) => [
        [`${words.net} ${rate(each)}`, (row) => amount(at(each, row)?.net)],
        [`${words.vat} ${rate(each)}`, (row) => amount(at(each, row)?.tax)],
      ]),
    [words.netTotal, (row) => amount(row.net)],
    [words.touristTax, (row) => amount(row.touristTax)],
    [words.total, (row) => amount(row.total)],
    [words.currency, (row) => row.currency],
  ];
  const table = [
    columns.map(([heading]) => heading),
    ...documents.map((row) => columns.map(([, cell]) => cell(row))),
  ];
  // Both separators are quoted, so a spreadsheet set to the other one cannot split a name.
  const quotes = (cell) => /;|,(?!\d\d$)/.test(cell);
  const delimiter = decimal === ',' ? ';' : ',';
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { delimiter, quotes })}\r\n`;
}
