import { Linking } from 'react-native';

/** The 0 in "+44 (0)20" or "+44 (020)" is dialled only without the country code, except in Italy. */
const TRUNK_PREFIX = /(?<!\d ?)((?:\+|00)(?!39)[1-9]\d{0,2} ?\()0/g;

/** Digits with at most one separator, or one pair of parentheses, between each group. */
const NUMBER = /(?:\(\+\d+\)|\+?\d|\(\d*\))(?: ?[-./]? ?(?:\d|\(\d*\)(?= ?-?\d)))*/g;

/** An extension's marker in each of the app's languages, then its digits. */
const EXTENSION =
  /^(?:[ ,;(]*(?:#|x|ext\p{L}*|int\p{L}*|poste|durchwahl|dw|toestel|tst|ramal)[ .:]*|[,;])(\d{1,6})(?![ ./:-]*\d)/iu;

/** Beside words, fewer digits than this are a ward or opening hours. */
const MIN_DIGIT_COUNT = 6;

/** After this many digits, a slash starts a second number instead of ending an area code. */
const COMPLETE_DIGIT_COUNT = 9;

const countDigits = (text: string) => text.replace(/^00|\D/g, '').length;

function removeAlternatives(number: string): string {
  let firstNumber = '';
  for (const part of number.split('/')) {
    if (countDigits(firstNumber) < COMPLETE_DIGIT_COUNT) firstNumber += part;
  }
  return firstNumber;
}

/** `phoneNumber` is free text, which is often pasted from a letter or a web page. */
function buildTelUrl(phoneNumber: string): string {
  const text = phoneNumber
    .replace(/\s+/g, ' ')
    .replace(/\p{Pd}/gu, '-')
    .replace(TRUNK_PREFIX, '$1');
  const hasWords = /\p{L}/u.test(text);
  const match = [...text.matchAll(NUMBER)].find(
    ([candidate], _index, matches) =>
      countDigits(candidate) >= MIN_DIGIT_COUNT || (!hasWords && matches.length === 1),
  );
  if (!match) throw new Error('phoneNumber contains no number that can be dialled');

  const number = removeAlternatives(match[0]).replace(/[^\d+]/g, '');
  const extension = EXTENSION.exec(text.slice(match.index + match[0].length))?.[1];
  // A comma makes the dialler send the extension after the call connects.
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}

export async function dial(phoneNumber: string): Promise<void> {
  await Linking.openURL(buildTelUrl(phoneNumber));
}
