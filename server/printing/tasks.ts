/** The worker pool's PDF tasks. Each resolves to the file's bytes. */
export const printingTaskLoaders = {
  renderOrderLabels: async () => (await import('./orderLabels')).renderOrderLabels,
  renderItemLabels: async () => (await import('./itemLabels')).renderItemLabels,
  renderBusinessDocuments: async () => (await import('./businessDocuments')).renderBusinessDocuments,
};
