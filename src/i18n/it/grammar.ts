const ELIDED_ARTICLES = { il: 'l’', dal: 'dall’', al: 'all’' };

/** Elides `article` if `day` starts with 8 or 11, which begin with a vowel: "dall’8 mar 2027". */
export const prependArticle = (article: keyof typeof ELIDED_ARTICLES, day: string): string =>
  /^(8|11)\b/.test(day) ? `${ELIDED_ARTICLES[article]}${day}` : `${article} ${day}`;
