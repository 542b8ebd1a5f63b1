const DAY_MS = 24 * 60 * 60 * 1000;

/** One calendar month later, in local time. A start on 31 January ends on February's last day. */
export function getTrialEnd(start: Date): Date {
  const lastDayOfNextMonth = new Date(start.getFullYear(), start.getMonth() + 2, 0).getDate();
  const end = new Date(start);
  end.setMonth(start.getMonth() + 1, Math.min(start.getDate(), lastDayOfNextMonth));
  return end;
}

/** A partial day counts as a day, so 0 means that the trial has ended. */
export function getTrialDaysLeft(start: Date, now: Date): number {
  return Math.max(0, Math.ceil((getTrialEnd(start).getTime() - now.getTime()) / DAY_MS));
}
