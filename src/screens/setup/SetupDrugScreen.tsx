import type { RouteProps } from '../routes';
import { DrugPicker } from '../tablets/DrugPicker';

export const SetupDrugScreen = ({ navigation }: RouteProps<'SetupDrug'>) => (
  <DrugPicker onPick={(drug) => navigation.navigate('SetupDetails', { drug })} />
);
