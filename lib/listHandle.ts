/** What the `listRef` of a VirtualList or PagedList receives. */
export interface ListHandle {
  scrollToTop: () => void;
  /** Centres the row at `index` once the current frame has been painted, unless all of it is in view. */
  scrollToRow: (index: number) => Promise<void>;
}
