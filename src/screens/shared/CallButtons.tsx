import Phone from 'lucide-react-native/icons/phone';

import type { Inr } from '../../diary/model';
import { rangePosition } from '../../diary/reading';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { useEnvironment, useWording } from '../../ui/environment';
import { useProfile } from './store';

/** Renders nothing without `phoneNumber`. */
export function CallButton({ label, phoneNumber }: { label: string; phoneNumber: string | null }) {
  const { device } = useEnvironment();
  const { tell } = useDialogs();
  if (!phoneNumber) return null;
  // A device without a dialler shows the number instead.
  const callNumber = () =>
    device.dial(phoneNumber).catch(() => tell({ title: label, message: phoneNumber }));
  return <Button glyph={Phone} label={label} onPress={callNumber} />;
}

/** Renders nothing if `inr` is in range. */
export function CallClinicButton({ inr }: { inr: Inr }) {
  const { t } = useWording();
  const profile = useProfile();
  if (rangePosition(inr, profile) === 'in') return null;
  return <CallButton label={t.visit.callClinic} phoneNumber={profile.clinicPhone} />;
}
