/** Which words of a place or a memo can be tapped. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitAtLinks } from './links.js';

const LINKS = {
  'Menu: https://example.com/a?b=1, then walk.': ['https://example.com/a?b=1'],
  '予約はhttps://example.jp/r/0312345678です': ['https://example.jp/r/0312345678'],
  '(www.example.com)': ['https://www.example.com'],
  'Call 03-1234-5678 or 090 1234 5678': ['tel:0312345678', 'tel:09012345678'],
  '電話０４６０－８５－１２３４まで': ['tel:0460851234'],
  '+81 3-1234-5678 / (415) 555-0123 / tel:0120123456': [
    'tel:+81312345678',
    'tel:4155550123',
    'tel:0120123456',
  ],
  '2027-05-08 19:00, ¥12,000, 〒150-0001, 1-2-3 Ginza, booking 1203123456789': [],
  'javascript:alert(1) data:text/html,x file:///etc/hosts ftp://example.com a@example.com': [],
};

for (const [text, expected] of Object.entries(LINKS)) {
  test(`links in "${text}"`, () => {
    const pieces = splitAtLinks(text);
    assert.deepEqual(
      pieces.flatMap(({ href }) => href ?? []),
      expected,
    );
    assert.equal(pieces.map((piece) => piece.text).join(''), text);
  });
}
