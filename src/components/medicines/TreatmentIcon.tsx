import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Pill from 'lucide-react-native/icons/pill';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Syringe from 'lucide-react-native/icons/syringe';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import type { DoseUnit, Treatment } from '../../domain/treatments/treatment';
import { IconTile } from '../ui/IconTile';

const ICONS_BY_UNIT: Partial<Record<DoseUnit, LucideIcon>> = {
  mL: Droplet,
  drops: Droplet,
  ampoule: Droplet,
  puffs: Wind,
  injection: Syringe,
};

export function TreatmentIcon({ treatment }: { treatment: Treatment }): ReactElement {
  if (treatment.isRescue) return <IconTile icon={ShieldPlus} color="error" />;
  return <IconTile icon={ICONS_BY_UNIT[treatment.doseUnit] ?? Pill} />;
}
