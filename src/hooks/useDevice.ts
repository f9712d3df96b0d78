import { createContext } from 'react';
import type { DeviceComponents } from '../platform/DeviceComponents';
import type { DeviceServices } from '../platform/DeviceServices';
import { useRequiredContext } from './useRequiredContext';

export interface Device extends DeviceServices, DeviceComponents {
  /** True while a picker, share sheet or prompt that the app opened is showing. */
  isSystemDialogOpen: () => boolean;
}

export const DeviceContext = createContext<Device | null>(null);

/** Returns the device capabilities. Unlike `useServices`, it works before the database is open. */
export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
