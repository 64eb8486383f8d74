declare module 'react-native-web' {
  import type { HTMLAttributes, ReactElement } from 'react';

  export function unstable_createElement(
    tagName: string,
    props: { style: unknown },
  ): ReactElement<HTMLAttributes<HTMLElement>>;
}
