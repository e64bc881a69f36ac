import { DayNotes } from '../notes/DayNotes';
import { useAppState, useToday } from '../state/store';

export function TodaysNotes() {
  const notes = useAppState(({ overview }) => overview.notes);
  return <DayNotes day={useToday()} notes={notes} />;
}
