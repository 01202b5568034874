const CURRENCY_AFFIX = /^([A-Z]{3}|[^\d.,\-\u2212a-z]*)\s*|\s*([A-Z]{3}|[^\d.,a-z]*)$/gi;
const DIGIT_GROUP_SPACE = /(\d)[\s'\u2019](?=\d{3}(?!\d))/g;
const PLAIN_AMOUNT = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;
const AMBIGUOUS_AMOUNT = /^([1-9]\d{0,2})[.,](\d{3})$/;
// The decimal separator, if present, differs from the group separator.
const GROUPED_AMOUNT = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d{1,2})?$/;
const OVERLY_PRECISE_AMOUNT = /^\d*[.,]\d{3,}$/;

function parseDecimal(text) {
  return Number(text.replace(',', '.'));
}

/** Parses a typed price ("62,50", "€ 1 200"). Returns `{ price }` or `{ errorMessage }`. */
export function parsePrice(text) {
  const amount = text.trim().replace(CURRENCY_AFFIX, '').replace(DIGIT_GROUP_SPACE, '$1');
  if (PLAIN_AMOUNT.test(amount)) {
    return { price: parseDecimal(amount) };
  }
  if (AMBIGUOUS_AMOUNT.test(amount)) {
    const [, head, tail] = amount.match(AMBIGUOUS_AMOUNT);
    return { errorMessage: `Type ${head}${tail} or ${head}.${tail.slice(0, 2)}.` };
  }
  if (GROUPED_AMOUNT.test(amount)) {
    const [, groupSeparator] = amount.match(GROUPED_AMOUNT);
    return { price: parseDecimal(amount.split(groupSeparator).join('')) };
  }
  if (OVERLY_PRECISE_AMOUNT.test(amount)) {
    return { errorMessage: 'Use at most two decimals.' };
  }
  return { errorMessage: 'Enter a price such as 80 or 62.50.' };
}
