import { presentInvoice } from '#engine/invoices/present.js';
import { drawLines, drawSums } from './figures.js';
import { drawHead } from './head.js';
import { newPaper, PAGE } from './paper.js';

const FULL_WIDTH = { x: PAGE.left, width: PAGE.width };

function drawOwnersNote(paper, footer) {
  paper.y += 22;
  for (const paragraph of footer.split('\n')) {
    paper.makeRoom(paper.heightOf(paragraph, 'body', PAGE.width));
    paper.y = paper.text(paragraph, 'body', { ...FULL_WIDTH, y: paper.y });
  }
}

/** Draws an invoice or credit note as an A4 PDF, from nothing but its own record. */
export function drawInvoice(invoice) {
  const view = presentInvoice(invoice);
  const title = `${view.title} ${view.number}`;
  const { language, issuedAt, currency } = invoice;
  const paper = newPaper({ title, author: view.seller.name, language, createdAt: issuedAt });

  drawHead(paper, view);
  drawLines(paper, view, currency);
  drawSums(paper, view);
  drawOwnersNote(paper, view.footer);
  paper.onEachPage((page, pages) => {
    const y = PAGE.bottom + 26;
    paper.rule(y - 8);
    paper.text(title, 'small', { ...FULL_WIDTH, y });
    paper.figure(view.words.page(page, pages), 'small', { ...FULL_WIDTH, y });
  });
  return paper.toBytes();
}
