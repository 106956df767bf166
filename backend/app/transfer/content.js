/** Tells what an upload is from its first bytes, and reads it from its open file. */
import { createReadStream, readSync } from 'node:fs';
import { DecodeStream, decodeBuffer } from 'encoding-sniffer';

/** How many bytes `shapeOf` wants to see. */
export const HEAD_BYTES = 1024;

// JSON and XML are UTF-8 unless a byte-order mark, which fits in four bytes, says not.
const UNICODE = { defaultEncoding: 'UTF-8', maxBytes: 4 };
// The name of a zip's first file starts at this byte, and only a workbook's has such a name.
const FIRST_NAME_AT = 30;
const WORKBOOK_PART = /^(\[Content_Types\]\.xml|_rels\/|xl\/|docProps\/)/;

/** The text of a JSON file. */
export const decodeUnicode = (bytes) => decodeBuffer(bytes, UNICODE);

/** A stream that does the same. */
export const unicodeDecoder = () => new DecodeStream(UNICODE);

/** 'zip', 'xlsx', 'xls', 'xml', 'json' or 'text'. */
export function shapeOf(head) {
  const magic = head.toString('hex', 0, 4);
  if (magic === '504b0304' || magic === '504b0506') {
    return WORKBOOK_PART.test(head.toString('latin1', FIRST_NAME_AT, HEAD_BYTES)) ? 'xlsx' : 'zip';
  }
  if (magic === 'd0cf11e0') return 'xls';
  const text = decodeUnicode(head.subarray(0, HEAD_BYTES));
  if (/^\s*<[?!A-Za-z]/.test(text)) return 'xml';
  return /^\s*(\{|\[\s*[{[\]])/.test(text) ? 'json' : 'text';
}

/** A whole upload. */
export function bytesOf({ fd, size }) {
  const bytes = Buffer.allocUnsafe(size);
  return bytes.subarray(0, readSync(fd, bytes, 0, size, 0));
}

const decodeWhole = (upload, decode) => decode(bytesOf(upload));

/** A whole upload, as `decode(bytes)` reads it. */
export function textOf(upload, decode) {
  const text = decodeWhole(upload, decode);
  // The bytes and the decoder's buffers, up to 60 MB, would otherwise outlast the parsing.
  globalThis.gc?.();
  return text;
}

/** An upload as a stream. */
export const streamOf = ({ fd }) => createReadStream(null, { fd, start: 0, autoClose: false });
