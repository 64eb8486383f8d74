import { mapValues } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { contentWidths } from '@/constants';

export const maxWidthStyles = StyleSheet.create(mapValues(contentWidths, (maxWidth) => ({ maxWidth })));
