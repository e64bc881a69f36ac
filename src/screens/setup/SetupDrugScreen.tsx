import type { RouteProps } from '../routes';
import { DrugPicker } from '../shared/DrugPicker';

export const SetupDrugScreen = ({ navigation }: RouteProps<'SetupDrug'>) => (
  <DrugPicker onPick={(drug) => navigation.navigate('SetupDetails', { drug })} />
);
