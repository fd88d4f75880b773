const ABBREVIATIONS = {
  'Asia/Pontianak': 'WIB',
  'Asia/Jakarta': 'WIB',
  'Asia/Makassar': 'WITA',
  'Asia/Jayapura': 'WIT',
};

export const formatTimeZone = (timeZone) => ABBREVIATIONS[timeZone] ?? timeZone;

/** Returns one option per Indonesian zone. `currentTimeZone` replaces its equivalent or is added. */
export function listTimeZoneOptions(currentTimeZone) {
  const timeZones = [...Object.keys(ABBREVIATIONS), currentTimeZone];
  const timeZoneByLabel = new Map(
    timeZones.map((timeZone) => [formatTimeZone(timeZone), timeZone]),
  );
  return Array.from(timeZoneByLabel, ([label, value]) => ({ label, value }));
}
