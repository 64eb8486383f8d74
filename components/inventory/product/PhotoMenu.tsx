import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';

import { ActionMenu, ConfirmDialog } from '@/components/core';
import { radius, sizes, spacing } from '@/constants';
import type { Product } from '@/domain/inventory/schemas';
import { createThemedStyles } from '@/hooks/useAppTheme';
import { useDeleteProductImage, useSetProductImage } from '@/hooks/useProducts';
import { pickPhoto, type PhotoSource } from '@/lib/files/pickPhoto';
import { showToast } from '@/lib/toast';

const MAX_PHOTO_SIDE_PX = 640;

/** A button over the corner of the product's photo. */
export function PhotoMenu({ product }: { product: Product }): ReactNode {
  const styles = useStyles();
  const setImage = useSetProductImage();
  const deleteImage = useDeleteProductImage();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const params = { id: product.id };

  function uploadPhoto(source: PhotoSource): void {
    void pickPhoto(source, MAX_PHOTO_SIDE_PX).then(
      (file) => file && setImage.submit({ params, file }),
      () =>
        showToast({
          type: 'error',
          title: "That photo couldn't be read",
          message: 'Try a JPEG or PNG picture.',
        }),
    );
  }

  function removePhoto(): void {
    setIsConfirmingRemoval(false);
    void deleteImage.submit({ params });
  }

  return (
    <View style={styles.button}>
      {setImage.isPending ? (
        <ActivityIndicator aria-label="Uploading photo" />
      ) : (
        <ActionMenu
          icon="photo-camera"
          label={product.imageUrl ? 'Change photo' : 'Add photo'}
          actions={[
            // A browser's file chooser offers the camera itself.
            Platform.OS !== 'web' && {
              label: 'Take photo',
              icon: 'photo-camera',
              onPress: () => uploadPhoto('camera'),
            },
            { label: 'Choose photo', icon: 'photo-library', onPress: () => uploadPhoto('library') },
            product.imageUrl !== null && {
              label: 'Remove photo',
              icon: 'delete',
              isDestructive: true,
              onPress: () => setIsConfirmingRemoval(true),
            },
          ]}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirmingRemoval}
        isDestructive
        title="Remove the photo?"
        message="It will be deleted for everyone."
        confirmLabel="Remove"
        onConfirm={removePhoto}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  button: {
    position: 'absolute',
    right: -spacing.md,
    bottom: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radius.pill,
    borderWidth,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.elevation.level3,
  },
}));
