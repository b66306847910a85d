import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';

import { Refusal } from '#engine';

const NAMESPACE = 'http://www.opentravel.org/OTA/2003/05';

// Values stay text, since 00123 is an id, and every element is a list, however often it occurs.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  htmlEntities: true,
  isArray: (name, path, isLeaf, isAttribute) => !isAttribute,
});

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
});

export const buildXml = (root, version, content) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build({
    [root]: { '@xmlns': NAMESPACE, '@Version': version, ...content },
  })}`;

/** The root element of a whole document. The parser alone would accept one that was cut off. */
export function parseXml(text) {
  const xml = text.trim();
  if (/<!DOCTYPE/i.test(xml) || XMLValidator.validate(xml) !== true)
    throw new Refusal('notAlpineBits');
  try {
    const [name, [root]] = Object.entries(parser.parse(xml)).find(([key]) => !key.startsWith('?'));
    return { name, root };
  } catch {
    throw new Refusal('notAlpineBits');
  }
}

/** All the elements at a path such as 'RoomStays/RoomStay'. */
export const all = (element, path) =>
  path.split('/').reduce((found, name) => found.flatMap((each) => each?.[name] ?? []), [element]);

export const first = (element, path) => all(element, path)[0];

export const textAt = (element, path) => first(element, path)?.['#text'] ?? '';
