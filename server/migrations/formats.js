/**
 * Every format that stored data has had, oldest first. To change the format, append an entry whose
 * `up({ context: db })` converts the one before. It must be safe to repeat after an interruption.
 */
export const formats = [{ name: '001-first-release', up: async () => {} }];
