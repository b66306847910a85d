import { fileURLToPath } from 'node:url';
import { openSync } from 'fontkit';
import PDFDocument from 'pdfkit';

function loadFont(name) {
  const font = openSync(fileURLToPath(import.meta.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`)));
  // A font remembers each glyph as it first met it. Met as a part of "č", "c" would stand for no
  // character, and be missing from the copied text of every later document.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);
  return font;
}

/** Parsed once: that takes several times as long as drawing a page. */
export const FONTS = {
  regular: loadFont('DejaVuSansCondensed'),
  bold: loadFont('DejaVuSansCondensed-Bold'),
};

const COLORS = {
  ink: '#1E293B',
  muted: '#5F6F85',
  navy: '#173B6C',
  orange: '#F28C28',
  rule: '#D9E2EC',
  wash: '#F4F7FB',
  cream: '#FFF6E8',
  white: '#FFFFFF',
};

/** A4 in points. Nothing but the page number goes below `bottom`. */
export const PAGE = { left: 56, right: 539, width: 483, top: 56, bottom: 770 };

const style = (weight, size, color) => ({ weight, size, color: COLORS[color] });

const STYLES = {
  title: style('bold', 22, 'navy'),
  heading: style('bold', 13, 'navy'),
  name: style('bold', 11, 'ink'),
  strong: style('bold', 9.5, 'ink'),
  body: style('regular', 9.5, 'ink'),
  quiet: style('regular', 9.5, 'muted'),
  small: style('regular', 8, 'muted'),
  label: style('bold', 8, 'muted'),
  total: style('bold', 12, 'white'),
};

/** Pages to draw on. `y` is how far down the current page is filled. */
export function newPaper({ title, author, language, createdAt }) {
  const doc = new PDFDocument({
    size: 'A4',
    margin: 0,
    font: null,
    bufferPages: true,
    lang: language,
    displayTitle: true,
    info: { Title: title, Author: author, CreationDate: new Date(createdAt) },
  });

  function setStyle(styleName) {
    const { weight, size, color } = STYLES[styleName];
    doc.font(FONTS[weight]).fontSize(size);
    return color;
  }

  const paper = {
    y: PAGE.top,

    heightOf(text, styleName, width) {
      setStyle(styleName);
      return text ? doc.heightOfString(text, { width, lineGap: 2.5 }) : 0;
    },

    /** Writes wrapping text, and gives the y below it. */
    text(text, styleName, { x, y, width, align }) {
      if (!text) return y;
      // With a height, pdfkit starts no page of its own.
      doc
        .fillColor(setStyle(styleName))
        .text(text, x, y, { width, align, lineGap: 2.5, height: 2000 });
      return doc.y;
    },

    /** Writes one line up to the right edge of its box, smaller if it would not fit. */
    figure(text, styleName, { x, y, width }) {
      doc.fillColor(setStyle(styleName));
      const natural = doc.widthOfString(text);
      if (natural > width) doc.fontSize((STYLES[styleName].size * width) / natural);
      doc.text(text, x + width - Math.min(natural, width), y, { lineBreak: false });
    },

    box(color, { x = PAGE.left, y, width = PAGE.width, height, radius = 0 }) {
      doc.roundedRect(x, y, width, height, radius).fill(COLORS[color]);
    },

    rule(y, { color = 'rule', x = PAGE.left, width = PAGE.width, height = 0.6 } = {}) {
      doc.rect(x, y, width, height).fill(COLORS[color]);
    },

    /** Turns the page unless `height` still fits on this one, and says whether it did. */
    makeRoom(height) {
      if (paper.y + height <= PAGE.bottom) return false;
      doc.addPage();
      paper.y = PAGE.top;
      return true;
    },

    onEachPage(draw) {
      const { count } = doc.bufferedPageRange();
      for (let page = 1; page <= count; page += 1) {
        doc.switchToPage(page - 1);
        draw(page, count);
      }
    },

    async toBytes() {
      doc.end();
      return Buffer.concat(await doc.toArray());
    },
  };
  return paper;
}
