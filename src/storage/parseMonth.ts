import { attempt } from 'es-toolkit/util';
import { MOODS, TOYS, type Session } from '../types/session';

const toys = new Set<unknown>(TOYS);
const moods = new Set<unknown>(MOODS);

/** A hand-written guard, because a schema library costs several times as much as parsing. */
function isSession(value: Partial<Record<keyof Session, unknown>> | null): value is Session {
  return (
    value !== null &&
    typeof value.id === 'string' &&
    typeof value.catId === 'string' &&
    typeof value.startAt === 'string' &&
    typeof value.localStartAt === 'string' &&
    typeof value.durationMin === 'number' &&
    typeof value.note === 'string' &&
    (value.photoUri === null || typeof value.photoUri === 'string') &&
    toys.has(value.toy) &&
    moods.has(value.mood)
  );
}

/** Returns the sessions in a stored month, or null if `json` is not an array of sessions. */
export function parseMonth(json: string): readonly Session[] | null {
  const [, value] = attempt((): unknown => JSON.parse(json));
  return Array.isArray(value) && value.every(isSession) ? value : null;
}
