// partysocket constructs a global MessageEvent for every message, and React Native defines none.
if (typeof MessageEvent === 'undefined') {
  Object.assign(globalThis, {
    MessageEvent: class extends Event {
      readonly data: unknown;

      constructor(type: string, { data }: { data?: unknown } = {}) {
        super(type);
        this.data = data;
      }
    },
  });
}
