/**
 * An in-memory AsyncStorage. Assign hooks.beforeRead or hooks.beforeWrite a
 * function of the key to delay or fail an operation.
 */
export const createFakeStorage = (initialEntries = {}) => {
  const values = new Map(Object.entries(initialEntries));
  const hooks = { beforeRead: null, beforeWrite: null };
  const readKeys = [];
  const writes = [];

  const removeItem = async key => {
    await hooks.beforeWrite?.(key);
    values.delete(key);
  };

  return {
    hooks,
    readKeys,
    writes,
    getEntries: () => Object.fromEntries(values),
    getItem: async key => {
      await hooks.beforeRead?.(key);
      readKeys.push(key);
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => {
      await hooks.beforeWrite?.(key);
      writes.push({ key, length: value.length });
      values.set(key, value);
    },
    removeItem,
    removeMany: async keys => {
      for (const key of keys) {
        await removeItem(key);
      }
    },
    getAllKeys: async () => [...values.keys()],
  };
};
