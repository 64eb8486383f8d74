import { useEffect, useState, type ReactNode } from 'react';

import { IconButton, ListRow } from '@/components/core';
import { createId } from '@/lib/createId';
import { photoStore } from '@/lib/files/photoStore';
import { takePhoto } from '@/lib/files/pickPhoto';
import { logError } from '@/lib/logError';
import { showToast } from '@/lib/toast';

import { DeliveryPhoto } from '../proof/DeliveryPhoto';

const MAX_PHOTO_SIDE_PX = 1_280;

interface PhotoRowProps {
  photoId: string | null;
  onChange: (photoId: string | null) => void;
}

function StoredPhoto({ photoId }: { photoId: string }): ReactNode {
  const [source, setSource] = useState<{ uri: string } | null>(null);
  useEffect(() => {
    photoStore.getDisplayUri(photoId).then((uri) => setSource({ uri }), logError);
  }, [photoId]);
  return <DeliveryPhoto source={source} />;
}

export function PhotoRow({ photoId, onChange }: PhotoRowProps): ReactNode {
  async function addPhoto(): Promise<void> {
    try {
      const temporaryUri = await takePhoto(MAX_PHOTO_SIDE_PX);
      if (!temporaryUri) return;
      const fileId = createId();
      await photoStore.saveFile(fileId, temporaryUri);
      onChange(fileId);
    } catch (error) {
      logError(error);
      showToast({
        type: 'error',
        title: "The photo couldn't be added",
        message: 'Try again, or save without one.',
      });
    }
  }

  function removePhoto(fileId: string): void {
    onChange(null);
    photoStore.deleteFile(fileId).catch(logError);
  }

  if (!photoId)
    return (
      <ListRow icon="photo-camera" title="Add a photo" subtitle="Optional" onPress={() => void addPhoto()} />
    );
  return (
    <ListRow
      icon="photo-camera"
      tone="success"
      title="Photo added"
      trailing={
        <IconButton icon="delete-outline" label="Remove photo" onPress={() => removePhoto(photoId)} />
      }
    >
      <StoredPhoto key={photoId} photoId={photoId} />
    </ListRow>
  );
}
