import { compareSortKeys } from '../text/compareText';
import { getLabelKey } from '../text/labels';
import { listDoseTimes, type Treatment } from './treatment';

/** `successor` has the same name as `predecessor`, and starts on the day on which that one stops. */
export interface Succession {
  predecessor: Treatment;
  successor: Treatment;
}

function hasZeroDuration({ startDate, endDate }: Treatment): boolean {
  return startDate === endDate;
}

/** The integer part counts the fields that a dose change copies but differ; the rest grows with the dose gap. */
function measureDistance({ predecessor, successor }: Succession): number {
  const differences = [
    JSON.stringify(predecessor.schedule) !== JSON.stringify(successor.schedule),
    listDoseTimes(predecessor).join() !== listDoseTimes(successor).join(),
    predecessor.doseUnit !== successor.doseUnit,
    predecessor.frequency !== successor.frequency,
    predecessor.expiresOn !== successor.expiresOn,
    predecessor.notes !== successor.notes,
  ];
  const doses = [predecessor.dose ?? 1, successor.dose ?? 1];
  return differences.filter(Boolean).length + 1 - Math.min(...doses) / Math.max(...doses);
}

/** A treatment that started and stopped on one day is linked first, so that no pair skips over it. */
function compareCandidates(first: Succession, second: Succession): number {
  return (
    Number(hasZeroDuration(second.successor)) - Number(hasZeroDuration(first.successor)) ||
    (hasZeroDuration(first.successor) ? 0 : measureDistance(first) - measureDistance(second))
  );
}

function listCandidates(treatments: readonly Treatment[]): Succession[] {
  const getKey = (name: string, date: string | null): string => `${date} ${getLabelKey(name)}`;
  const treatmentsByEnd = new Map<string, Treatment[]>();
  const candidates: Succession[] = [];
  // Pairing only with earlier entries rules out a cycle among treatments that start and stop on one day.
  for (const treatment of sortChronologically(treatments)) {
    for (const predecessor of treatmentsByEnd.get(getKey(treatment.name, treatment.startDate)) ?? []) {
      candidates.push({ predecessor, successor: treatment });
    }
    const endKey = getKey(treatment.name, treatment.endDate);
    treatmentsByEnd.set(endKey, [...(treatmentsByEnd.get(endKey) ?? []), treatment]);
  }
  return candidates;
}

function sortChronologically(treatments: readonly Treatment[]): Treatment[] {
  return [...treatments].sort(
    (first, second) =>
      compareSortKeys(first.startDate, second.startDate) ||
      Number(hasZeroDuration(second)) - Number(hasZeroDuration(first)),
  );
}

/**
 * Derives the successions, which no record stores. Each treatment has at most one predecessor and one
 * successor; where treatments of the same name run side by side, the most similar ones are paired.
 */
export function listSuccessions(treatments: readonly Treatment[]): Succession[] {
  const linkedPredecessors = new Set<Treatment>();
  const linkedSuccessors = new Set<Treatment>();
  const successions: Succession[] = [];
  for (const candidate of listCandidates(treatments).sort(compareCandidates)) {
    if (linkedPredecessors.has(candidate.predecessor) || linkedSuccessors.has(candidate.successor)) continue;
    linkedPredecessors.add(candidate.predecessor);
    linkedSuccessors.add(candidate.successor);
    successions.push(candidate);
  }
  return successions;
}

/** False when only the schedule changed, or when a pen was replaced by one of the same strength. */
export function isDoseChange({ predecessor, successor }: Succession): boolean {
  return predecessor.dose !== successor.dose || predecessor.doseUnit !== successor.doseUnit;
}

/** Groups the treatments into chains of `successions`, each oldest first. A chain can hold one treatment. */
export function groupTreatmentChains(
  treatments: readonly Treatment[],
  successions = listSuccessions(treatments),
): Treatment[][] {
  const predecessors = new Map(successions.map(({ predecessor, successor }) => [successor, predecessor]));
  const chains: Treatment[][] = [];
  const chainsByMember = new Map<Treatment | undefined, Treatment[]>();
  for (const treatment of sortChronologically(treatments)) {
    const chain = chainsByMember.get(predecessors.get(treatment)) ?? [];
    if (chain.length === 0) chains.push(chain);
    chain.push(treatment);
    chainsByMember.set(treatment, chain);
  }
  return chains;
}

/** Returns the treatment with `id` and those that dose changes link to it. A replaced pen is not among them. */
export function listDoseChangeChain(treatments: readonly Treatment[], id: string): Treatment[] {
  const chains = groupTreatmentChains(treatments, listSuccessions(treatments).filter(isDoseChange));
  return chains.find((chain) => chain.some((treatment) => treatment.id === id)) ?? [];
}
