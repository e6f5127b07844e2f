import { groupBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { findPartitionIndex } from '../../collections';
import { toDayNumber } from '../../dates';
import { BATCH_SIZE, type IncrementalTask } from '../../tasks';
import type { ImportEntry } from './entries';
import type { Match, MatchCandidate } from './match-candidates';
import { listDistinctiveWords } from './payee';

export const BILL_AMOUNT_TOLERANCE = 0.25;

// A pair's cost is its distance in days plus these, so name outranks amount, and amount date.
const DIFFERENT_NAME_COST = 200;
const DIFFERENT_AMOUNT_COST = 100;

interface Pair {
  entry: ImportEntry;
  match: Match;
  cost: number;
}

function sliceByDay(
  entries: readonly ImportEntry[],
  { startDay, endDay }: MatchCandidate,
): ImportEntry[] {
  return entries.slice(
    findPartitionIndex(entries, ({ dayNumber }) => dayNumber < startDay),
    findPartitionIndex(entries, ({ dayNumber }) => dayNumber <= endDay),
  );
}

function createPairFinder(entries: readonly ImportEntry[]) {
  const entriesByAmount = groupBy(entries, ({ amount }) => String(amount));
  const listWords = memoize(listDistinctiveWords);
  const areNamesSimilar = (first: string, second: string) =>
    first === second ||
    listWords(first).some((word) => listWords(second).includes(word));

  return (candidate: MatchCandidate): Pair[] => {
    const { match, isAmountEstimate, acceptsEntry = () => true } = candidate;
    const tolerance = Math.abs(match.amount) * BILL_AMOUNT_TOLERANCE;
    const pool = isAmountEstimate ? entries : entriesByAmount[match.amount];
    return sliceByDay(pool ?? [], candidate)
      .filter(({ amount }) => Math.abs(amount - match.amount) <= tolerance)
      .flatMap((entry) => {
        const isNameSimilar = areNamesSimilar(entry.note, match.name);
        // Round transfers and small fees equal unrelated amounts too often.
        const requiresName = entry.kind === 'transfer' || entry.kind === 'fee';
        if (requiresName && !isNameSimilar) return [];
        if (!acceptsEntry(entry, isNameSimilar)) return [];
        const cost =
          Math.abs(entry.dayNumber - toDayNumber(match.date)) +
          (isNameSimilar ? 0 : DIFFERENT_NAME_COST) +
          (entry.amount === match.amount ? 0 : DIFFERENT_AMOUNT_COST);
        return { entry, match, cost };
      });
  };
}

/**
 * Pairs `entries` (sorted by date) with `candidates` one to one, the closest
 * pairs first, and returns the matches by entry id.
 */
export function* matchEntries(
  entries: readonly ImportEntry[],
  candidates: Iterable<MatchCandidate>,
): IncrementalTask<Map<string, Match>> {
  yield 0;
  const listPairs = createPairFinder(entries);
  const pairLists: Pair[][] = [];
  for (const candidate of candidates) {
    if (pairLists.length % BATCH_SIZE === 0) {
      yield Math.min(1, pairLists.length / entries.length);
    }
    pairLists.push(listPairs(candidate));
  }

  const matches = new Map<string, Match>();
  const usedMatches = new Set<Match>();
  const pairs = pairLists.flat().sort((a, b) => a.cost - b.cost);
  for (const { entry, match } of pairs) {
    if (matches.has(entry.id) || usedMatches.has(match)) continue;
    matches.set(entry.id, match);
    usedMatches.add(match);
  }
  return matches;
}
