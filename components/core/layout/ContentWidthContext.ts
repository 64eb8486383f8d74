import { createContext } from 'react';

import type { ContentWidth } from '@/constants';

export const ContentWidthContext = createContext<ContentWidth>('content');
