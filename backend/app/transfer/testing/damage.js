/** Damages files at random, for property tests. */
import fc from 'fast-check';

const ODD = [
  '',
  '\0',
  '\\ud800',
  '\u202e',
  '\ufeff',
  '👩‍❤️‍👨',
  `e${'\u0301'.repeat(5000)}`,
  '"',
  ',',
  ';',
  ':',
  '\n',
  '\r\n ',
  '9',
  '9999999999',
  'null',
  '[]',
  '{}',
  '__proto__',
  '<a>',
  '&x;',
];

/** One of some good files, with a few stretches replaced. */
export const damaged = (files) =>
  fc
    .tuple(
      fc.constantFrom(...files),
      fc.array(fc.tuple(fc.noBias(fc.nat(999)), fc.nat(6), fc.constantFrom(...ODD)), {
        minLength: 1,
        maxLength: 3,
      }),
    )
    .map(([file, edits]) =>
      edits.reduce((bytes, [thousandth, length, odd]) => {
        const at = Math.floor((bytes.length * thousandth) / 1000);
        return Buffer.concat([
          bytes.subarray(0, at),
          Buffer.from(odd),
          bytes.subarray(at + length),
        ]);
      }, Buffer.from(file)),
    );
