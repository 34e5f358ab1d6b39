import type { Foundation } from '../foundation';
import { timeZoneName } from '../localTime';
import { methodOfZone } from './methodOfZone';
import { NotificationSync, type SyncDeps } from './notificationSync';
import type { Locator, Coordinates } from './ports';
import {
  DEFAULT_FAJR_REMINDER,
  FAJR_ID,
  isWanted,
  MAX_LABEL_LENGTH,
  switchedTo,
  type FajrMethod,
  type Reminder,
} from './record';

/** A phone with no fix may never answer. The time includes answering the system's prompt. */
const LOCATE_TIMEOUT_MS = 60_000;

export type StudyDraft = Pick<Reminder, 'time' | 'weekdays' | 'label'>;
export type LocateOutcome = 'located' | 'denied' | 'unavailable';

type Deps = SyncDeps & Pick<Foundation, 'newId'> & { locator: Locator };

/** What the learner can do with the Fajr alarm and the study reminders. */
export class ReminderService {
  readonly state;
  private readonly sync: NotificationSync;
  /** Goes up when a position still being looked for is no longer wanted. */
  private modeChoices = 0;

  constructor(private readonly deps: Deps) {
    this.sync = new NotificationSync(deps);
    this.state = this.sync.state;
    deps.storage.erasing.subscribe(() => this.modeChoices++);
    // 1.0.0 kept no time zone with the position, and today's is the best guess.
    const { lat, timeZone } = deps.records.fajr.get();
    if (lat !== null && !timeZone) void deps.records.fajr.patch({ timeZone: timeZoneName() });
  }

  async setEnabled(id: string, wanted: boolean): Promise<void> {
    const fields = this.switched(wanted);
    const unsaved = id === FAJR_ID ? DEFAULT_FAJR_REMINDER : undefined;
    void this.deps.records.reminders.update(id, (now = unsaved) => now && { ...now, ...fields });
    await (wanted ? this.askPermission() : this.refresh());
  }

  /** Adds a study reminder, switched on. Given an id, changes that one and leaves its switch alone. */
  async saveStudy(draft: StudyDraft, id = this.deps.newId()): Promise<void> {
    const { reminders } = this.deps.records;
    const edited = reminders.find(id);
    const wanted = !edited || isWanted(edited);
    void reminders.put(id, {
      id,
      kind: 'study',
      time: draft.time,
      weekdays: [...new Set(draft.weekdays)].sort(),
      label: [...draft.label.trim()].slice(0, MAX_LABEL_LENGTH).join(''),
      notificationIds: [],
      ...this.switched(wanted),
    });
    await (wanted ? this.askPermission() : this.refresh());
  }

  /** Returns the way to undo it. */
  remove(reminder: Reminder): () => void {
    const { reminders } = this.deps.records;
    void reminders.remove(reminder.id);
    return () => void reminders.put(reminder.id, reminder);
  }

  setFajrTime(time: string): void {
    void this.deps.records.reminders.update(FAJR_ID, (now = DEFAULT_FAJR_REMINDER) => ({
      ...now,
      time,
    }));
  }

  /** The coordinates are forgotten, since nothing needs them any more. */
  chooseManual(): void {
    this.modeChoices++;
    void this.deps.records.fajr.patch({
      mode: 'manual',
      lat: null,
      lng: null,
      timeZone: undefined,
    });
  }

  chooseMethod(method: FajrMethod): void {
    void this.deps.records.fajr.patch({ method, methodChosen: true });
  }

  /** Also renews the position. A refusal means manual mode; no fix leaves things as they were. */
  async chooseCalculated(): Promise<LocateOutcome> {
    const choice = ++this.modeChoices;
    const found = await this.locate();
    if (found === undefined || choice !== this.modeChoices) return 'unavailable';
    if (found === 'denied') {
      this.chooseManual();
      return 'denied';
    }
    // About a kilometre, which moves Fajr by seconds.
    const coarse = (degrees: number) => Math.round(degrees * 100) / 100;
    const coordinates = { lat: coarse(found.lat), lng: coarse(found.lng) };
    const { fajr } = this.deps.records;
    const timeZone = timeZoneName();
    const method = fajr.get().methodChosen ? fajr.get().method : methodOfZone(timeZone);
    void fajr.patch({ mode: 'calculated', ...coordinates, timeZone, method });
    return 'located';
  }

  async tryAlarm(): Promise<'set' | 'denied' | 'failed'> {
    await this.askPermission();
    if (this.state.get().permission !== 'granted') return 'denied';
    await this.sync.setTrial();
    return this.state.get().failed ? 'failed' : 'set';
  }

  async askPermission(): Promise<void> {
    // The pass that follows finds out what the answer was.
    await this.deps.scheduler.requestPermission().catch(() => undefined);
    await this.refresh();
  }

  /** Resolves once the device's notifications match the records, or `state.failed` says not. */
  refresh(): Promise<void> {
    return this.sync.refresh();
  }

  cancelAll(): Promise<void> {
    return this.sync.cancelAll();
  }

  private switched(wanted: boolean) {
    return switchedTo(wanted, this.state.get().permission === 'granted');
  }

  private locate(): Promise<Coordinates | 'denied' | undefined> {
    return new Promise((resolve) => {
      const giveUp = () => resolve(undefined);
      const stopTimer = this.deps.clock.after(LOCATE_TIMEOUT_MS, giveUp);
      void this.deps.locator.locate().then(resolve, giveUp).finally(stopTimer);
    });
  }
}
