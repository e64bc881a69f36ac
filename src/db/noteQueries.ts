import { sql } from 'kysely';

import type { Note } from '../diary/model';
import type { Span } from '../diary/time/day';
import type { Db } from './schema';

/** Returns every note that covers a day of `span`, in order of `startDate`. */
export async function selectNotes(db: Db, { from, to }: Span): Promise<Note[]> {
  // The second condition repeats the expressions of `spanningNotesByEnd`, and its plus keeps
  // SQLite from reading all earlier notes through `notesByStart` instead.
  const { rows } = await sql<Note>`
    select * from notes where rowid in (
      select rowid from notes where startDate between ${from} and ${to}
      union all
      select rowid from notes
      where endDate is not startDate and coalesce(endDate, '9999') >= ${from} and +startDate < ${from}
    )
    order by +startDate, rowid
  `.execute(db);
  return rows;
}

export const selectNoteById = (db: Db, id: string) =>
  db.selectFrom('notes').selectAll().where('id', '=', id).executeTakeFirst();

export const selectLatestNotes = (db: Db, limit: number) =>
  db
    .selectFrom('notes')
    .selectAll()
    .orderBy('startDate', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(limit)
    .execute();
