export function createMemoryStorage() {
  const rows = new Map<string, string>();
  return {
    rows,
    getItem: async (key: string) => rows.get(key) ?? null,
    async setItem(key: string, value: string) {
      rows.set(key, value);
    },
    async removeItem(key: string) {
      rows.delete(key);
    },
  };
}
