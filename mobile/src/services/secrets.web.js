// A browser has no keychain, so these are as safe as its profile.
export const secrets = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, text) => localStorage.setItem(name, text),
  remove: async (name) => localStorage.removeItem(name),
};
