import { groupBy, maxBy, sumBy } from 'es-toolkit';

import type { OutboxItem } from '@/lib/outbox/outboxItem';

import type { Effect } from './effects';
import type { PlannedCommand } from './workload';

/** Far below the smallest clock error, and above the latency of an overloaded machine. */
const TIME_TOLERANCE_MS = 600_000;
const FAILURE_COUNT_OF_A_PROBLEM = 10;

/** A command that a device's outbox accepted. */
export interface AcceptedCommand extends PlannedCommand {
  id: string;
  occurredAtMs: number;
  trueTimeMs: number;
}

interface EndState {
  commands: AcceptedCommand[];
  remainingItems: OutboxItem[];
  effects: Map<string, Effect>;
  initialStock: Map<string, number>;
  finalStock: Map<string, number>;
  countedQuantities: Map<string, number>;
  pickedQuantities: Map<string, number>;
}

/** The last count plus the later movements. Commands in that count's millisecond may fall on either side. */
function getPossibleOnHand(initialOnHand: number, commands: AcceptedCommand[]): number[] {
  const counts = commands.filter((command) => 'qtyCounted' in command.stockChange);
  const movements = commands.filter((command) => 'delta' in command.stockChange);
  const countedAtMs = maxBy(counts, (count) => count.occurredAtMs)?.occurredAtMs ?? -Infinity;
  const isSimultaneous = (command: AcceptedCommand) => command.occurredAtMs === countedAtMs;
  const laterDelta = sumBy(movements, ({ occurredAtMs, stockChange }) =>
    occurredAtMs > countedAtMs ? stockChange.delta : 0,
  );
  const balances =
    counts.length > 0
      ? counts.filter(isSimultaneous).map((count) => count.stockChange.qtyCounted)
      : [initialOnHand];
  return movements
    .filter(isSimultaneous)
    .reduce((sums, { stockChange }) => sums.flatMap((sum) => [sum, sum + stockChange.delta]), balances)
    .map((sum) => sum + laterDelta);
}

function checkStock({ initialStock, finalStock, effects }: EndState, savedCommands: AcceptedCommand[]) {
  const commandsByLevel = groupBy(
    savedCommands
      .filter((command) => command.stockChange)
      .map((command) => ({
        ...command,
        occurredAtMs: effects.get(command.effectKey)?.recordedAtMs ?? command.occurredAtMs,
      })),
    ({ stockChange }) => `${stockChange.productId}:${stockChange.locationId}`,
  );
  return [...finalStock].flatMap(([levelKey, onHand]) => {
    const expectedValues = getPossibleOnHand(
      initialStock.get(levelKey) ?? 0,
      commandsByLevel[levelKey] ?? [],
    );
    return expectedValues.includes(onHand)
      ? []
      : `stock level ${levelKey}: onHand ${onHand}, expected ${expectedValues.join(' or ')}`;
  });
}

function checkTotes({ pickedQuantities }: EndState, savedCommands: AcceptedCommand[]) {
  const changesByOrderId = groupBy(
    savedCommands.flatMap((command) => command.toteChange ?? []),
    (change) => change.orderId,
  );
  return [...pickedQuantities].flatMap(([orderId, qtyPicked]) => {
    const expectedQty = sumBy(changesByOrderId[orderId] ?? [], (change) => change.qtyDelta);
    return qtyPicked === expectedQty
      ? []
      : `order ${orderId}: qtyPicked ${qtyPicked}, expected ${expectedQty}`;
  });
}

/** Users' counts add up, and a correction replaces the earlier counts of its own user. */
function checkStocktake({ countedQuantities }: EndState, savedCommands: AcceptedCommand[]) {
  return [...countedQuantities].flatMap(([productId, qtyShelf]) => {
    const commands = savedCommands.filter((command) => command.countChange?.productId === productId);
    const expectedQty = sumBy(Object.values(groupBy(commands, (command) => command.userId)), (userCommands) =>
      userCommands.reduce(
        (sum, { countChange }) => countChange.qty + (countChange.isCorrection ? 0 : sum),
        0,
      ),
    );
    return qtyShelf === expectedQty
      ? []
      : `product ${productId}: qtyShelf ${qtyShelf}, expected ${expectedQty}`;
  });
}

function isProblemJustified({ canConflict }: AcceptedCommand, { problem, failureCount }: OutboxItem) {
  if (!problem || problem.status >= 500) return failureCount >= FAILURE_COUNT_OF_A_PROBLEM;
  return canConflict && problem.status === 409;
}

/** The server records the device's time, or its own if that is earlier. */
function isRecordedTimeRight({ occurredAtMs, trueTimeMs }: AcceptedCommand, recordedAtMs: number) {
  const isClamped = trueTimeMs <= recordedAtMs && recordedAtMs < occurredAtMs;
  return (
    Math.abs(occurredAtMs - trueTimeMs) <= TIME_TOLERANCE_MS && (recordedAtMs === occurredAtMs || isClamped)
  );
}

/**
 * Compares the database with what the devices told their users, using none of the product's rules. A command
 * that left its outbox must have taken effect exactly once, and one that stands as a problem not at all.
 */
export function checkEndState(state: EndState) {
  const { commands, remainingItems, effects } = state;
  const itemsById = new Map(remainingItems.map((item) => [item.id, item]));
  const failures: string[] = [];
  let lostCount = 0;
  let duplicateCount = 0;

  for (const command of commands) {
    const addFailure = (text: string) => failures.push(`${command.action} ${command.id}: ${text}`);
    const item = itemsById.get(command.id);
    const { count: effectCount = 0, recordedAtMs } = effects.get(command.effectKey) ?? {};
    const expectedCount = item ? 0 : 1;
    const isLost = effectCount < expectedCount;
    const isDuplicated = effectCount > expectedCount && !command.isEffectShared;
    if (isLost) lostCount += 1;
    if (isDuplicated) duplicateCount += 1;
    if (isLost || isDuplicated) addFailure(`effectCount ${effectCount}, expected ${expectedCount}`);

    if (item?.status === 'queued') addFailure(`still queued, with lastError ${item.lastError}`);
    else if (item && !isProblemJustified(command, item)) addFailure(`unexpected problem: ${item.lastError}`);

    if (recordedAtMs && !isRecordedTimeRight(command, recordedAtMs))
      addFailure(
        `recordedAtMs ${recordedAtMs}, occurredAtMs ${command.occurredAtMs}, trueTimeMs ${command.trueTimeMs}`,
      );
  }

  const savedCommands = commands.filter((command) => !itemsById.has(command.id));
  return {
    lostCount,
    duplicateCount,
    savedCommands,
    failures: [
      ...failures,
      ...checkStock(state, savedCommands),
      ...checkTotes(state, savedCommands),
      ...checkStocktake(state, savedCommands),
    ],
  };
}
