/** Implements the interface of src/services/device.js. A test can assign to its fields while the app runs. */
export function createFakeDevice({ languageCodes = ["en"], timeZone = "UTC", firstWeekday = 1, fontScale = 1 } = {}) {
  const device = {
    languageCodes,
    timeZone,
    firstWeekday,
    fontScale,
    getLanguageCodes: () => device.languageCodes,
    getTimeZone: () => device.timeZone,
    getFirstWeekday: () => device.firstWeekday,
    getFontScale: () => device.fontScale,
  };
  return device;
}
