export const haptics = { shutter() {}, success() {} };
