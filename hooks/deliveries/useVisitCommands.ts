import { z } from 'zod';

import type { CheckIn, FailStop } from '@/domain/deliveries/requests';
import { stopSchema, type DeliveryRoute, type Stop } from '@/domain/deliveries/schemas';
import { photoStore } from '@/lib/files/photoStore';
import { formatWeekdayDate } from '@/lib/format';
import { logError } from '@/lib/logError';
import type { OutboxItem } from '@/lib/outbox/outboxItem';
import { deliveryCommands } from '@/store/commands/deliveries';
import { useOutboxStore } from '@/store/outboxState';

import { useDraft, type Draft } from '../useDraft';
import { useOutboxCommand } from '../useOutbox';

const signatureDraftSchema = z.object({
  recipientName: z.string(),
  svgPath: z.string(),
  refusedLines: stopSchema.shape.refusedLines,
  /** A file in `photoStore`. */
  photoId: z.string().nullable(),
});
export type SignatureDraft = z.infer<typeof signatureDraftSchema>;

const emptySignatureDraft: SignatureDraft = {
  recipientName: '',
  svgPath: '',
  refusedLines: [],
  photoId: null,
};

/** Each function resolves to whether its command is stored in the outbox. */
interface VisitCommands {
  signatureDraft: Draft<SignatureDraft>;
  saveCheckIn: (checkIn: CheckIn) => Promise<boolean>;
  saveSignature: () => Promise<boolean>;
  saveFailure: (failure: FailStop) => Promise<boolean>;
}

function getStopLink(stop: Stop): string {
  return `/stop/${stop.id}`;
}

export function useVisitCommands(stop: Stop): VisitCommands {
  const enqueueCheckIn = useOutboxCommand(deliveryCommands.checkInStop);
  const enqueueSignature = useOutboxCommand(deliveryCommands.signStop);
  const enqueuePhoto = useOutboxCommand(deliveryCommands.uploadStopPhoto);
  const enqueueFailure = useOutboxCommand(deliveryCommands.failStop);
  const draft = useDraft(`signature:${stop.id}`, signatureDraftSchema, emptySignatureDraft);
  const params = { id: stop.id };

  function describeCommand(action: string): { title: string; link: string } {
    return {
      title: `${action} for ${stop.order.number}, ${stop.order.customerName}`,
      link: getStopLink(stop),
    };
  }

  return {
    signatureDraft: draft,
    saveCheckIn: async (body) =>
      (await enqueueCheckIn({ params, body }, describeCommand('Check-in'))) !== null,
    async saveSignature() {
      const { photoId, ...body } = draft.getValue();
      // The signature clears the draft, so the photo is stored first.
      if (photoId) {
        if (!(await enqueuePhoto({ params, body: {}, fileId: photoId }, describeCommand('Photo'))))
          return false;
        draft.update((value) => ({ ...value, photoId: null }));
      }
      return (await enqueueSignature({ params, body }, { ...describeCommand('Signature'), draft })) !== null;
    },
    async saveFailure(body) {
      if (!(await enqueueFailure({ params, body }, describeCommand('Failed delivery')))) return false;
      const { photoId } = draft.getValue();
      draft.clear();
      if (photoId) await photoStore.deleteFile(photoId).catch(logError);
      return true;
    },
  };
}

/** The newest of the stop's commands that the server rejected. */
export function useRejectedVisitItem(stop: Stop): OutboxItem | undefined {
  return useOutboxStore(({ rejectedItems }) =>
    rejectedItems.filter((item) => item.link === getStopLink(stop)).pop(),
  );
}

export function useStartRoute({ id, date }: DeliveryRoute): () => Promise<boolean> {
  const enqueueStart = useOutboxCommand(deliveryCommands.startRoute);
  const options = { title: `Start of the route for ${formatWeekdayDate(date)}`, link: `/route/${id}` };
  return async () => (await enqueueStart({ params: { id }, body: {} }, options)) !== null;
}
