import { z } from 'zod';

import { sumQty } from '@/domain/common/quantities';
import type { RejectedCommand } from '@/domain/incidents/schemas';
import { formatBoxCount, formatCount, formatDateTime } from '@/lib/format';
import { getProblemMessage } from '@/lib/messages';

/** The fields of a stored request body that say what was done. */
const bodySchema = z
  .object({
    boxMarks: z.array(z.string()),
    lines: z.array(z.object({ qty: z.number() })),
    recipientName: z.string(),
  })
  .partial()
  .catch({});

interface CommandText {
  name: string;
  describeWork: (body: z.infer<typeof bodySchema>) => string;
}

const unknownCommandText: CommandText = { name: 'Work', describeWork: () => 'recorded this' };

const receiptText: CommandText = {
  name: 'Receipt',
  describeWork: ({ lines = [] }) => `received ${formatCount(sumQty(lines), 'unit')}`,
};

const textsByEndpointName: Record<string, CommandText> = {
  confirmDispatch: {
    name: 'Dispatch',
    describeWork: ({ boxMarks = [] }) => `scanned out ${formatBoxCount(boxMarks.length)}`,
  },
  createReceipt: receiptText,
  receiveTransfer: receiptText,
  checkInReturn: { name: 'Return check-in', describeWork: () => 'checked the goods in' },
  addStocktakeCounts: { name: 'Count', describeWork: () => 'counted these' },
  correctStocktakeCount: { name: 'Correction', describeWork: () => 'corrected their count' },
  checkInStop: { name: 'Check-in', describeWork: () => 'checked in at the stop' },
  signStop: {
    name: 'Signature',
    describeWork: ({ recipientName = 'the customer' }) => `took a signature from ${recipientName}`,
  },
  failStop: { name: 'Failed stop', describeWork: () => 'marked the stop as failed' },
};

export function getCommandText({ endpointName }: RejectedCommand): CommandText {
  return textsByEndpointName[endpointName] ?? unknownCommandText;
}

export function describeRejectedCommand(command: RejectedCommand): string[] {
  const { userName, input, occurredAt, problem } = command;
  const work = getCommandText(command).describeWork(bodySchema.parse(input.body));
  return [
    `${userName} ${work} on ${formatDateTime(occurredAt)}.`,
    `It was not saved: “${getProblemMessage(problem)}”`,
  ];
}
