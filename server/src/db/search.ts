import { normalizeSearchText } from '@podyezd/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Address words that people add or omit freely. */
const IGNORED_WORDS = new Set(
  'г город ул улица пр проспект д дом кв квартира street st avenue ave apt apartment flat'.split(
    ' ',
  ),
);

/** House and apartment numbers match exactly; longer numbers and words match by prefix. */
const SHORT_NUMBER_PATTERN = /^\d{1,3}$/;

/** Matches rows whose `searchVector` has every word of `query`, in any order. */
export function matchSearchQuery(searchVector: SQLWrapper, query = ''): SQL | undefined {
  const words = normalizeSearchText(query)
    .split(' ')
    .filter((word) => word !== '' && !IGNORED_WORDS.has(word));
  const matchTerms = (terms: string[]): SQL | undefined =>
    terms.length > 0 ? sql`${searchVector} @@ ${terms.join(' & ')}::tsquery` : undefined;

  const exactMatch = matchTerms(words.filter((word) => SHORT_NUMBER_PATTERN.test(word)));
  const prefixMatch = matchTerms(
    words.filter((word) => !SHORT_NUMBER_PATTERN.test(word)).map((word) => `'${word}':*`),
  );
  if (!exactMatch || !prefixMatch) return exactMatch ?? prefixMatch;
  // An index scan reads every row that has a prefix. `is true` leaves the scan to the exact terms.
  return sql`${exactMatch} and (${prefixMatch}) is true`;
}
