import { PAGE } from './paper.js';

const DESCRIPTION = { x: PAGE.left, width: 226 };
const LINE_COLUMNS = {
  quantity: { x: 288, width: 42 },
  unitPrice: { x: 336, width: 68 },
  rate: { x: 410, width: 44 },
  net: { x: 460, width: 69 },
};
const VAT_COLUMNS = {
  net: { x: 116, width: 54 },
  tax: { x: 174, width: 50 },
  gross: { x: 228, width: 56 },
};
const VAT_TABLE = { x: PAGE.left, width: 228 };
const SUMS = { x: 308, width: PAGE.right - 308 };
const [HEADER, ROW, BAND] = [17, 18, 32];

function drawFigures(paper, columns, values, styleName, y) {
  for (const [key, column] of Object.entries(columns)) {
    paper.figure(values[key], styleName, { ...column, y });
  }
}

function drawLineHeader(paper, { words }, currency) {
  const { quantity, unitPrice, vat, net } = words;
  const labels = { quantity, unitPrice, rate: vat, net: `${net} ${currency}` };
  paper.text(words.description, 'label', { ...DESCRIPTION, y: paper.y });
  drawFigures(paper, LINE_COLUMNS, labels, 'label', paper.y);
  paper.y += HEADER;
  paper.rule(paper.y - 1, { color: 'navy', height: 1 });
}

const sumsHeight = ({ subtotals, settlement }) =>
  20 + (subtotals.length + settlement.length) * ROW + BAND + 10;

/** The table of lines. Its last line turns the page with the sums, so they never stand alone. */
export function drawLines(paper, view, currency) {
  view.lines.forEach((line, index) => {
    const { title, detail } = line;
    const height =
      paper.heightOf(title, 'body', DESCRIPTION.width) +
      paper.heightOf(detail, 'small', DESCRIPTION.width) +
      13;
    const follows = index === view.lines.length - 1 ? sumsHeight(view) : 0;
    const turned = paper.makeRoom((index === 0 ? HEADER : 0) + height + follows);
    if (turned || index === 0) drawLineHeader(paper, view, currency);

    const y = paper.y + 8;
    const below = paper.text(title, 'body', { ...DESCRIPTION, y });
    drawFigures(paper, LINE_COLUMNS, line, 'body', y);
    paper.text(detail, 'small', { ...DESCRIPTION, y: below });
    paper.y += height;
    paper.rule(paper.y);
  });
}

function drawVatHeader(paper, { words }) {
  const labels = { net: words.net, tax: words.vat, gross: words.gross };
  paper.text(words.vatRate, 'label', { ...VAT_TABLE, y: paper.y + 1 });
  drawFigures(paper, VAT_COLUMNS, labels, 'label', paper.y + 1);
  paper.rule(paper.y + 14, VAT_TABLE);
}

function drawSum(paper, { label, value }, labelStyle, valueStyle, y) {
  paper.text(label, labelStyle, { x: SUMS.x + 10, width: 140, y });
  paper.figure(value, valueStyle, { x: PAGE.right - 90, width: 80, y });
}

/** The VAT summary on the left, and beside it the way from net to what is still to pay. */
export function drawSums(paper, view) {
  paper.y += 20;
  drawVatHeader(paper, view);
  // The net total stands beside the summary's header, and each rate's VAT beside that rate's row.
  view.subtotals.forEach((subtotal, index) => {
    paper.makeRoom(ROW);
    const rate = view.vat[index - 1];
    if (rate) {
      paper.text(rate.rate, 'quiet', { ...VAT_TABLE, y: paper.y + 1 });
      drawFigures(paper, VAT_COLUMNS, rate, 'quiet', paper.y + 1);
    }
    drawSum(paper, subtotal, 'body', 'body', paper.y + 1);
    paper.y += ROW;
  });

  paper.makeRoom(BAND + 10 + view.settlement.length * ROW);
  paper.box('navy', { ...SUMS, y: paper.y + 2, height: BAND, radius: 6 });
  paper.text(view.total.label, 'total', { x: SUMS.x + 10, width: 70, y: paper.y + 11 });
  paper.figure(view.total.value, 'total', { x: SUMS.x + 80, width: 141, y: paper.y + 11 });
  paper.y += BAND + 10;

  view.settlement.forEach((row, index) => {
    const styleName = index === 0 ? 'body' : 'strong';
    drawSum(paper, row, styleName, styleName, paper.y + 1);
    paper.y += ROW;
  });
}
