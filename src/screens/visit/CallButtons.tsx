import Phone from 'lucide-react-native/icons/phone';

import { getReadingPosition } from '../../diary/inr/targetRange';
import type { Reading } from '../../diary/model';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { useProfile } from '../state/store';

/** Renders nothing without `phoneNumber`. */
export function CallButton({ label, phoneNumber }: { label: string; phoneNumber: string | null }) {
  const { device } = useEnvironment();
  const { showAlert } = useDialogs();
  if (!phoneNumber) return null;
  // A device without a dialler shows the number instead.
  const callNumber = () =>
    device.dial(phoneNumber).catch((error) => {
      device.logError(error);
      return showAlert({ title: label, message: phoneNumber });
    });
  return <Button glyph={Phone} label={label} onPress={callNumber} />;
}

/** Renders nothing if `inr` is in range. */
export function CallClinicButton({ inr }: { inr: Reading }) {
  const { t } = useLocalization();
  const profile = useProfile();
  if (getReadingPosition(inr, profile) === 'in') return null;
  return <CallButton label={t.visit.callClinic} phoneNumber={profile.clinicPhone} />;
}
