const silent = () => {};

export const haptics = { selection: silent, saved: silent };
