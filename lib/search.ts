import { foldText } from './fold-text';

interface SearchDocument<Item> {
  item: Item;
  titles: readonly string[];
  keywords: readonly string[];
  descriptions: readonly string[];
}

interface Phrase {
  words: string[];
  weight: { word: number; phrase: number };
}

/** `word` scores each query word that a field contains; `phrase` scores how much of one phrase the query covers. */
const FIELD_WEIGHTS = {
  titles: { word: 10, phrase: 10 },
  keywords: { word: 10, phrase: 8 },
  descriptions: { word: 3, phrase: 3 },
};
const MATCH_SCORES = { exact: 1, prefix: 0.7, typo: 0.25 };
const MIN_TYPO_LENGTH = 4;
const MAX_QUERY_LENGTH = 100;
const STOP_WORDS = new Set([
  ...'a an and the of for to in on my i is be can do will should how much what calculate calculator'.split(' '),
  ...'de du des d l la le les un une et en au sur mon ma mes je j vais dois puis combien quel quelle'.split(' '),
  ...'calcul calculer calculateur calculatrice canada canadian canadien canadienne'.split(' '),
]);

/** Drops a plural "s", so that "loans" and "impôts" match their singulars. */
function stemWord(word: string): string {
  return word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word;
}

function splitIntoWords(text: string): string[] {
  const words: string[] =
    foldText(text)
      .replace(/\./g, '')
      .match(/[a-z\d]+|%/g) ?? [];
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).map(stemWord);
}

/** True when one insertion, deletion, substitution or transposition turns `first` into `second`. */
function isOneEditApart(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const matchesAfterSkipping = (firstCount: number, secondCount: number) =>
    first.slice(index + firstCount) === second.slice(index + secondCount);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    matchesAfterSkipping(1, 1) ||
    matchesAfterSkipping(1, 0) ||
    matchesAfterSkipping(0, 1) ||
    (isTransposed && matchesAfterSkipping(2, 2))
  );
}

/** The words of `vocabulary` that match one query word, with their scores. */
function findMatchingWords(queryWord: string, vocabulary: readonly string[]): Map<string, number> {
  const completions = vocabulary.filter((word) => word.startsWith(queryWord));
  // Only a word that is found nowhere counts as mistyped, so "RESP" does not also find "RRSP".
  if (completions.length === 0 && queryWord.length >= MIN_TYPO_LENGTH) {
    return new Map(
      vocabulary.filter((word) => isOneEditApart(queryWord, word)).map((word) => [word, MATCH_SCORES.typo]),
    );
  }
  return new Map(completions.map((word) => [word, word === queryWord ? MATCH_SCORES.exact : MATCH_SCORES.prefix]));
}

/** `wordScores` has one map per query word. A phrase that the query covers more fully scores higher. */
function matchPhrases(
  phrases: readonly Phrase[],
  wordScores: readonly ReadonlyMap<string, number>[],
): { matchedWordCount: number; score: number } {
  const bestScores = wordScores.map(() => 0);
  let coverageBonus = 0;
  for (const { words, weight } of phrases) {
    let phraseScore = 0;
    wordScores.forEach((scores, index) => {
      const score = words.reduce((best, word) => Math.max(best, scores.get(word) ?? 0), 0);
      bestScores[index] = Math.max(bestScores[index] ?? 0, score * weight.word);
      phraseScore += score * weight.phrase;
    });
    coverageBonus = Math.max(coverageBonus, phraseScore / Math.max(words.length, wordScores.length, 1));
  }
  return {
    matchedWordCount: bestScores.filter((score) => score > 0).length,
    score: bestScores.reduce((total, score) => total + score, coverageBonus),
  };
}

/**
 * Returns a search that ignores accents, case and word order, and lists the best match first. When no document has
 * every query word, numbers and the words of `qualifiers` are dropped, and a majority of the rest must match.
 */
export function createSearch<Item>(
  documents: readonly SearchDocument<Item>[],
  qualifiers: readonly string[] = [],
): (query: string) => Item[] {
  const index = documents.map((document) => ({
    item: document.item,
    phrases: (['titles', 'keywords', 'descriptions'] as const).flatMap((field) =>
      document[field].map((text) => ({ words: splitIntoWords(text), weight: FIELD_WEIGHTS[field] })),
    ),
  }));
  const vocabulary = [...new Set(index.flatMap(({ phrases }) => phrases.flatMap(({ words }) => words)))];
  const qualifierWords = new Set(qualifiers.flatMap(splitIntoWords));

  function findItems(queryWords: readonly string[], minMatchedWordCount: number): Item[] {
    const wordScores = queryWords.map((queryWord) => findMatchingWords(queryWord, vocabulary));
    return index
      .map(({ item, phrases }) => ({ item, ...matchPhrases(phrases, wordScores) }))
      .filter(({ matchedWordCount }) => matchedWordCount >= Math.max(minMatchedWordCount, 1))
      .sort((a, b) => b.matchedWordCount - a.matchedWordCount || b.score - a.score)
      .map(({ item }) => item);
  }

  return (query) => {
    const queryWords = splitIntoWords(query.slice(0, MAX_QUERY_LENGTH));
    const fullMatches = findItems(queryWords, queryWords.length);
    if (fullMatches.length > 0) return fullMatches;
    const subjectWords = queryWords.filter((word) => !qualifierWords.has(word) && !/^\d/.test(word));
    return findItems(subjectWords, Math.floor(subjectWords.length / 2) + 1);
  };
}
