import { DEFAULT_SOUND } from '../../constants/defaults';
import type { AppData } from '../../types/appData';
import type { CatReminderPrefs, ReminderSlot, SlotKind } from '../../types/reminder';
import type { TimeOfDay } from '../../types/time';
import { listActiveCats } from '../cats';

const DEFAULT_TIMES: Record<SlotKind, TimeOfDay> = {
  morning: '07:30',
  afterWork: '18:00',
  preBed: '21:30',
  custom: '12:00',
};

const PRESET_KINDS: SlotKind[] = ['morning', 'afterWork', 'preBed'];

export interface CatSchedule {
  slots: ReminderSlot[];
  prefs: CatReminderPrefs;
}

/** A preset slot starts disabled. A custom slot starts enabled, because the owner just added it. */
export function createSlot(id: string, catId: string, kind: SlotKind): ReminderSlot {
  return {
    id,
    catId,
    kind,
    time: DEFAULT_TIMES[kind],
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    enabled: kind === 'custom',
  };
}

export function getCatPrefs(
  allPrefs: readonly CatReminderPrefs[],
  catId: string,
): CatReminderPrefs {
  const defaultPrefs: CatReminderPrefs = {
    catId,
    sound: DEFAULT_SOUND,
    earlyNudge: false,
    earlyLeadMin: 10,
  };
  return allPrefs.find(prefs => prefs.catId === catId) ?? defaultPrefs;
}

/** Returns the three presets, with defaults for any that are not stored, then the custom slots. */
export function getCatSchedule(data: Pick<AppData, 'slots' | 'prefs'>, catId: string): CatSchedule {
  const storedSlots = data.slots.filter(slot => slot.catId === catId);
  const presetSlots = PRESET_KINDS.map(
    kind =>
      storedSlots.find(slot => slot.kind === kind) ?? createSlot(`${catId}-${kind}`, catId, kind),
  );
  return {
    slots: [...presetSlots, ...storedSlots.filter(slot => !presetSlots.includes(slot))],
    prefs: getCatPrefs(data.prefs, catId),
  };
}

/** Returns the values of `source` for the cat of `target`. Preset slots keep their ids. */
export function copySchedule(
  source: CatSchedule,
  target: CatSchedule,
  generateId: () => string,
): CatSchedule {
  const { catId } = target.prefs;
  const presetSlots = target.slots.filter(slot => slot.kind !== 'custom');
  return {
    slots: source.slots.map(slot => ({
      ...slot,
      catId,
      id: presetSlots.find(({ kind }) => kind === slot.kind)?.id ?? generateId(),
    })),
    prefs: { ...source.prefs, catId },
  };
}

export function isMissingWeekday({ enabled, weekdays }: ReminderSlot): boolean {
  return enabled && weekdays.length === 0;
}

export function listEnabledSlots(slots: readonly ReminderSlot[], catId: string): ReminderSlot[] {
  return slots.filter(slot => slot.catId === catId && slot.enabled);
}

/** Returns the enabled slots of the cats that are not archived, in the order of the cats. */
export function listActiveSlots({ cats, slots }: Pick<AppData, 'cats' | 'slots'>): ReminderSlot[] {
  return listActiveCats(cats).flatMap(cat => listEnabledSlots(slots, cat.id));
}
