import type { Venue } from '../feed/schema';
import { coordinatesOf } from '../programme/venues';

const METRES_PER_DEGREE = 111_200;
/** Streets are longer than the straight line. */
const DETOUR = 1.3;
const WALKING_METRES_PER_MINUTE = 80;
const TRANSIT_METRES_PER_MINUTE = 300;
const MINUTES_TO_CATCH_TRANSIT = 12;

/** A rough time from one venue to another, on foot or by transit. Undefined without coordinates. */
export function travelMinutes(from: Venue, to: Venue): number | undefined {
  const a = coordinatesOf(from);
  const b = coordinatesOf(to);
  if (!a || !b) return undefined;
  const eastward = (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180);
  const metres = Math.hypot(a.lat - b.lat, eastward) * METRES_PER_DEGREE * DETOUR;
  const walking = metres / WALKING_METRES_PER_MINUTE;
  return Math.ceil(
    Math.min(walking, MINUTES_TO_CATCH_TRANSIT + metres / TRANSIT_METRES_PER_MINUTE),
  );
}
