import { z } from 'zod';

import type { ImportProblemCode } from '@/domain/imports/problems';
import { editBlockerSchema, type EditBlocker } from '@/domain/imports/review';

import { createDataMessage, type ProblemMessages } from './problemMessages';
import {
  formatConnectionProblem,
  formatFileProblem,
  formatValueProblem,
  sourceProblemSchema,
} from './sourceProblems';

export const editBlockerMessages: Record<EditBlocker, string> = {
  split: 'This order was split. Edit its parts yourself, then mark the change as reviewed.',
  packed: 'Unpack the order first to change its items.',
  dispatched: "The order has left, so the change can't be applied.",
  unmapped: 'Map the unknown items first.',
};

const prefixesByIncidentCause: Record<string, string> = {
  order_write_back: "Couldn't update a shipped order in the shop. ",
  stock_write_back: "Couldn't send stock to the shop. ",
};

export const importMessages: ProblemMessages<ImportProblemCode> = {
  unsupported_connection_type: "This kind of connection can't do that.",
  credentials_unreadable:
    "The connection's saved address and keys can't be read. Edit it and enter them again.",
  source_edit_blocked: createDataMessage(
    z.object({ blocker: editBlockerSchema }),
    ({ blocker }) => editBlockerMessages[blocker],
    "This change can't be applied.",
  ),
  connection_failed: createDataMessage(
    sourceProblemSchema,
    (problem) => (prefixesByIncidentCause[problem.cause ?? ''] ?? '') + formatConnectionProblem(problem),
    "Can't reach the shop.",
  ),
  unusable_file: createDataMessage(sourceProblemSchema, formatFileProblem, "This file can't be imported."),
  unusable_order: createDataMessage(
    sourceProblemSchema,
    (problem) => {
      const { sourceNumber, row, column } = problem;
      const subject = [sourceNumber ? `Order ${sourceNumber}` : 'An order', row && `row ${row}`, column];
      return `${subject.filter(Boolean).join(', ')}: ${formatValueProblem(problem)}`;
    },
    "An order can't be imported.",
  ),
};
