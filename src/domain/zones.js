/** In capture order. */
export const ZONES = ['hairline', 'crown', 'temples'];

/** Builds an object with one entry per zone. */
export function mapZones(getValue) {
  return Object.fromEntries(ZONES.map(zone => [zone, getValue(zone)]));
}
