import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countCharacters, foldForSearch, shorten } from './text.js';

const FAMILY = '👨‍👩‍👧';

test('an emoji counts as one and is never cut', () => {
  assert.equal(countCharacters(`a${FAMILY}🇯🇵`), 3);
  assert.equal(shorten(`a${FAMILY}b`, 2), `a${FAMILY}`);
});

test('search ignores case, width and the kind of kana', () => {
  assert.equal(foldForSearch('ＣＡＦＥ ﾃﾞｰﾄ'), foldForSearch('cafe でーと'));
});
