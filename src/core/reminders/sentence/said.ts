import type { MonthDay, Weekday } from '../model';
import {
  clockMeant,
  openingPartOfDay,
  takeClock,
  takeClockBesideDay,
  takePartOfDay,
} from './clock';
import {
  later,
  takeDay,
  takeEnd,
  takeStart,
  takeYearlyDay,
  type Calendar,
  type SaidDay,
} from './dates';
import {
  takeLooseMonthDay,
  takeOneMonth,
  takePlaceInMonth,
  takeSeason,
  takeYearlyMonths,
  YEARLY,
} from './months';
import { takePeriod } from './periods';
import {
  saysTimesAWeek,
  takeCountOfDays,
  takeExtent,
  takeOpeningStep,
  takeStep,
  takeWeekdays,
  type Extent,
} from './repeats';
import type { Scanner } from './scanner';
import type { Stretch } from './words';

/** What a sentence says about time, before it is set against the present moment. */
export interface Said extends Partial<Extent> {
  step: Stretch | null;
  weekdays: Weekday[];
  monthDay: MonthDay | null;
  months: number[];
  start: SaidDay | null;
  endAfter: ReturnType<typeof takeEnd>;
  clock: string | null;
  /** What else a bare "at 9" can mean. */
  eveningClock: string | null;
}

/** Longer phrases are taken first: "first Saturday of every month" holds two shorter ones. */
export function takeAll(scanner: Scanner, calendar: Calendar, isSouthern: boolean): Said | null {
  const exactClock = takeClock(scanner);
  const needsWeekdays = saysTimesAWeek(scanner);
  const place = takePlaceInMonth(scanner);
  const yearlyDay = takeYearlyDay(scanner, calendar);
  const yearlyMonths = takeYearlyMonths(scanner, isSouthern);
  const rhythm = takeStep(scanner);
  const implied = place?.step ?? (yearlyDay || yearlyMonths.length > 0 ? YEARLY : null);
  const opening = rhythm.step ? null : takeOpeningStep(scanner);
  const countOfDays = takeCountOfDays(scanner);
  const { step, weekdays } = takeWeekdays(scanner, rhythm.step ?? implied ?? opening);
  if (needsWeekdays && weekdays.length < 2) return null;

  const extent = step && takeExtent(scanner);
  const season = step ? takeSeason(scanner, step, isSouthern) : [];
  const period = step && takePeriod(scanner, calendar, weekdays.length > 0 ? 'days' : step.unit);
  const periodStart: SaidDay | null = period?.first ? { day: period.first } : null;
  const start = yearlyDay ?? (step && takeStart(scanner, calendar)) ?? periodStart;
  const endAfter = period ? () => period.last : step && takeEnd(scanner, calendar);
  const monthDay = place?.monthDay ?? takeLooseMonthDay(scanner, step);
  const day = start ?? (place ? null : takeDay(scanner, calendar));
  const months = [...(place?.months ?? []), ...yearlyMonths, ...season];
  if (months.length === 0 && (step || !day)) months.push(...takeOneMonth(scanner));
  const partOfDay = takePartOfDay(scanner) ?? rhythm.partOfDay ?? day?.partOfDay;
  const saidClock = exactClock ?? takeClockBesideDay(scanner);
  const partMeant = partOfDay ?? (saidClock ? openingPartOfDay(scanner) : '');
  const clock = clockMeant(saidClock, partMeant);
  const saysWhen = [day, monthDay, clock, ...weekdays, ...months].some(Boolean);
  if (!saysWhen && !rhythm.step) return null;

  const nextMonth = later(`${calendar.today.slice(0, 8)}01`, { amount: 1, unit: 'months' });
  return {
    ...extent,
    times: extent?.times ?? countOfDays,
    step,
    weekdays,
    monthDay,
    months,
    start: place?.isNextMonth ? { day: nextMonth } : day,
    endAfter,
    clock,
    eveningClock: clockMeant(saidClock, partMeant ?? 'evening'),
  };
}
