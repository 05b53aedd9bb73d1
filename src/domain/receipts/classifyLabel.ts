import {LABEL_TABLE, type LabelKind} from './labelTable';

/** Short Latin keywords occur inside other words (TAXI, CASHEW), so they match whole words. */
const SHORT_KEYWORD = /^[A-Z]{1,4}$/;
/** TOTAL with one letter wrong or missing. */
const MISREAD_TOTAL =
  /\b(SUB ?|GRAND ?)?(?:\w?OTAL|T\w?TAL|TO\w?AL|TOT\w?L|TOTA\w?)\b/g;
const MISREAD_SUBTOTAL = /\b(?:\w?UB|S\w?B|SU[^M ]?) ?TOTAL/g;
/** In "TOTAL (3 ITEMS)" the count is part of the label, so the amount is not a count. */
const ITEM_COUNT = /\d ?items?|(?:items?|qty|件数|数量|点数|수량)\W{0,3}\d/gi;

const LABEL_MATCHERS = LABEL_TABLE.map(({kind, keywords}) => {
  const foldedKeywords = Object.values(keywords)
    .flatMap(keywordList => keywordList.split(','))
    .map(keyword => removeSpaces(foldLabel(keyword)));
  return {
    kind,
    wholeWords: new Set(
      foldedKeywords.filter(keyword => SHORT_KEYWORD.test(keyword)),
    ),
    substrings: foldedKeywords.filter(keyword => !SHORT_KEYWORD.test(keyword)),
  };
});

/** Returns the kind of the first LABEL_TABLE entry that matches label. */
export function classifyLabel(label: string): LabelKind {
  const foldedLabel = foldLabel(label.replace(ITEM_COUNT, ' '))
    .replace(MISREAD_TOTAL, '$1TOTAL')
    .replace(MISREAD_SUBTOTAL, 'SUBTOTAL');
  const compactLabel = removeSpaces(foldedLabel);
  if (compactLabel === '') {
    return 'unknown';
  }
  const words = [...foldedLabel.split(' '), compactLabel];
  const matcher = LABEL_MATCHERS.find(
    ({wholeWords, substrings}) =>
      words.some(word => wholeWords.has(word)) ||
      substrings.some(keyword => compactLabel.includes(keyword)),
  );
  return matcher?.kind ?? 'unknown';
}

/** Returns upper-case words without accents, with look-alike characters merged. */
function foldLabel(label: string): string {
  return label
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toUpperCase()
    .replace(/0(?=[A-Z])/g, 'O')
    .replace(/5(?=[A-Z])/g, 'S')
    .replace(/1(?=[A-Z])|I/g, 'L')
    .replace(/[^A-Z\u3040-\u9fff\uac00-\ud7af]+/g, ' ');
}

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}
