export { decodeJpeg } from './jpeg/decode.js';
export { JpegError } from './jpeg/headers.js';
export { readFrame } from './reading/examine.js';
export { HINTS } from './reading/hints.js';
export { createScanner } from './reading/scanner.js';
export { parseLines } from './text/parseLines.js';
