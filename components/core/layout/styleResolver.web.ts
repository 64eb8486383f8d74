import type { CSSProperties } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';

/** The default style of `View`. */
export const VIEW_DECLARATIONS = `
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  border: 0 solid black;
`;

interface StyleAttributes {
  className: string;
  style: CSSProperties | undefined;
}

/** A trie whose path is a sequence of style objects. */
interface CacheNode {
  attributes?: StyleAttributes;
  children?: WeakMap<object, CacheNode>;
}

function findCacheNode(parent: CacheNode, style: unknown): CacheNode {
  if (!style) return parent;
  if (Array.isArray(style)) return style.reduce(findCacheNode, parent);
  const children = (parent.children ??= new WeakMap());
  let node = children.get(style);
  if (!node) children.set(style, (node = {}));
  return node;
}

/**
 * Adds `baseRules`, which define `baseClassName`, to the document. Returns a function that converts a `style`
 * prop to DOM attributes. react-native-web repeats that conversion on every render, and this caches it.
 */
export function createStyleResolver(
  baseClassName: string,
  baseRules: string,
): (style: unknown) => StyleAttributes {
  document.head.appendChild(document.createElement('style')).append(baseRules);
  const rootNode: CacheNode = {};

  function createAttributes(style: unknown): StyleAttributes {
    const { props } = createElement('div', { style });
    return { className: `${baseClassName} ${props.className ?? ''}`, style: props.style };
  }

  return (style) => (findCacheNode(rootNode, style).attributes ??= createAttributes(style));
}
