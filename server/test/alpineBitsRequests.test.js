import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import {
  acknowledgeRequest,
  availabilityRequest,
  readRequest,
} from '../services/channels/alpinebits/requests.js';
import { parseXml } from '../services/channels/alpinebits/xml.js';

const run = (checkIn, checkOut, free) => ({ code: 'APT1', checkIn, checkOut, free });
const RUNS = [
  run('2027-06-01', '2027-06-10', true),
  run('2027-06-10', '2027-06-14', false),
  run('2027-06-14', '2028-06-01', true),
];

const REQUESTS = {
  read: readRequest('BURA1'),
  ack: acknowledgeRequest([{ type: '14', ref: 'X1' }]),
  availability: availabilityRequest('BURA1', RUNS, 'completeSet'),
};

for (const [name, { xml }] of Object.entries(REQUESTS)) {
  test(`the AlpineBits ${name} request matches its worked example`, () => {
    const example = new URL(`cases/alpinebits-requests/${name}.xml`, import.meta.url);
    assert.deepEqual(parseXml(xml), parseXml(readFileSync(example, 'utf8')));
  });
}
