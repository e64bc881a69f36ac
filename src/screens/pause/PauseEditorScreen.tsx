import type { RouteProps } from '../routes';
import { PauseForm } from './PauseForm';
import { PauseRemovalPage } from './PauseRemovalPage';

export function PauseEditorScreen({ route, navigation }: RouteProps<'PauseEditor'>) {
  const entry = route.params?.entry;
  // A run of Skips has no record of its own to edit. Its days are changed in the dose editor.
  if (entry?.id === null)
    return <PauseRemovalPage entry={entry} onRemoved={() => navigation.goBack()} />;
  return <PauseForm original={entry} />;
}
