import { PAGE } from './paper.js';

const LEFT = { x: PAGE.left, width: 250 };
const RIGHT = { x: 324, width: PAGE.right - 324 };

/** An address typed a word to a line must not run off the page. */
const compact = (details) =>
  details.split('\n').length > 8 ? details.replaceAll('\n', ', ') : details;

function drawLetterhead(paper, { title, number, issued, seller }) {
  let left = paper.text(seller.name, 'heading', { ...LEFT, y: paper.y + 7 });
  left = paper.text(compact(seller.details), 'quiet', { ...LEFT, y: left + 3 });

  const aligned = { ...RIGHT, align: 'right' };
  let right = paper.text(title, 'title', { ...aligned, y: paper.y });
  right = paper.text(number, 'name', { ...aligned, y: right + 1 });
  right = paper.text(issued, 'quiet', { ...aligned, y: right + 1 });

  const y = Math.max(left, right) + 18;
  paper.rule(y + 0.7);
  paper.rule(y, { color: 'orange', width: 44, height: 2 });
  paper.y = y + 24;
}

function drawParty(paper, column, label, { name, details }) {
  let y = paper.text(label, 'label', { ...column, y: paper.y });
  y = paper.text(name, 'name', { ...column, y: y + 3 });
  return paper.text(compact(details), 'body', { ...column, y: y + 1 });
}

function drawStayFacts(paper, facts) {
  const [height, inset] = [44, 14];
  const width = (PAGE.width - 2 * inset) / facts.length;
  paper.makeRoom(height);
  paper.box('wash', { y: paper.y, height, radius: 6 });
  facts.forEach(({ label, value }, index) => {
    const x = PAGE.left + inset + index * width;
    paper.text(label, 'small', { x, y: paper.y + 10, width });
    paper.text(value, 'strong', { x, y: paper.y + 23, width });
  });
  paper.y += height + 10;
}

function drawNotices(paper, notices) {
  const text = notices.join('\n');
  const inside = { x: PAGE.left + 14, width: PAGE.width - 28 };
  const height = paper.heightOf(text, 'strong', inside.width) + 18;
  paper.makeRoom(height);
  paper.box('cream', { y: paper.y, height, radius: 6 });
  paper.text(text, 'strong', { ...inside, y: paper.y + 10 });
  paper.y += height + 10;
}

/** Who issued the document, to whom, and for which stay. */
export function drawHead(paper, view) {
  drawLetterhead(paper, view);
  const buyerEnd = drawParty(paper, LEFT, view.words.buyer, view.buyer);
  const stayEnd = drawParty(paper, RIGHT, view.words.stay, view.stay);
  paper.y = Math.max(buyerEnd, stayEnd) + 20;
  drawStayFacts(paper, view.stay.facts);
  if (view.notices.length > 0) drawNotices(paper, view.notices);
  paper.y += 16;
}
