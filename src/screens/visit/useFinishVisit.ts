import { useRoutes, type Visit } from '../routes';

/** Replaces the current screen with the next-check step, unless the INR editor already set it. */
export function useFinishVisit() {
  const navigation = useRoutes();
  return ({ reading, hasNextCheck }: Visit) =>
    hasNextCheck ? navigation.goBack() : navigation.replace('NextCheck', { after: reading });
}
