import { REMINDER_DAYS, reminderDue } from '@coaching/core/membership/display';
import { lastDayOfAccess } from '@coaching/core/membership/period';
import { APP_NAME } from '@coaching/core/service/name';
import { DAY } from '@coaching/core/time/calendar';
import { formatDay } from '@coaching/core/time/format';
import { and, eq, gt, lte, ne, notExists, sql } from 'drizzle-orm';
import { mailQueue } from '../../adapters/mail';
import { inTransaction, type Deps } from '../../deps';
import { users } from '../account/tables';
import { expiryReminders, memberships } from './tables';

const BATCH_SIZE = 200;

interface Reminder {
  userId: string;
  daysBefore: number;
}

export const reminderMails = mailQueue<Reminder>('expiry-reminder-mail');

/** Gives how many were due. A reminder's row is its claim, so two processes cannot both send it. */
async function queueBatch(tx: Deps, daysBefore: number, beyondDays: number): Promise<number> {
  const inDays = (days: number): Date => new Date(+tx.now() + days * DAY);
  const claim = and(
    eq(expiryReminders.userId, memberships.userId),
    eq(expiryReminders.expiresAt, memberships.expiresAt),
    eq(expiryReminders.daysBefore, daysBefore),
  );
  const due = await tx.db
    .select({ userId: memberships.userId, expiresAt: memberships.expiresAt })
    .from(memberships)
    .where(
      and(
        gt(memberships.expiresAt, inDays(beyondDays)),
        lte(memberships.expiresAt, inDays(daysBefore)),
        ne(memberships.status, 'expired'),
        sql`not (${memberships.autoRenew} or ${memberships.renewsElsewhere})`,
        notExists(tx.db.select().from(expiryReminders).where(claim)),
      ),
    )
    .orderBy(memberships.userId)
    .limit(BATCH_SIZE);
  if (due.length === 0) return 0;
  const claims = due.map((membership) => ({ ...membership, daysBefore }));
  for (const { userId } of await tx.db
    .insert(expiryReminders)
    .values(claims)
    .onConflictDoNothing()
    .returning()) {
    await tx.jobs.enqueue(tx.db, reminderMails, { userId, daysBefore });
  }
  return due.length;
}

export async function queueReminders(deps: Deps): Promise<void> {
  for (const [index, daysBefore] of REMINDER_DAYS.entries()) {
    let due;
    do due = await inTransaction(deps, (tx) => queueBatch(tx, daysBefore, REMINDER_DAYS[index - 1] ?? 0));
    while (due === BATCH_SIZE);
  }
  await deps.db.delete(expiryReminders).where(lte(expiryReminders.expiresAt, deps.now()));
}

const HOW_TO_STAY = {
  web: 'Ak chcete pokračovať bez prerušenia, predĺžte si členstvo na webe, kde ste si ho kúpili.',
  appstore: 'Ak chcete pokračovať bez prerušenia, otvorte v aplikácii Profil a zvoľte Spravovať predplatné.',
  grant: 'Po jeho skončení si môžete v aplikácii vybrať predplatné.',
};

/** Looks again before sending, since the member may have renewed while the mail server was down. */
export async function mailReminder(deps: Deps, { userId, daysBefore }: Reminder): Promise<void> {
  const [member] = await deps.db
    .select({ email: users.email, membership: memberships })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.userId, userId));
  if (!member || reminderDue(member.membership, deps.now()) !== daysBefore) return;
  const lastDay = formatDay(lastDayOfAccess(member.membership.expiresAt));
  const paragraphs = [
    'Dobrý deň,',
    `vaše členstvo v aplikácii ${APP_NAME} platí do ${lastDay}. ${HOW_TO_STAY[member.membership.source]}`,
    `${deps.publicUrl()}/membership`,
    'Vaše tréningy, výpočty a správy vám zostanú aj po skončení členstva.',
  ];
  await deps.sendMail({
    to: member.email,
    subject: `${APP_NAME}: členstvo sa končí ${lastDay}`,
    text: paragraphs.join('\n\n'),
  });
}
