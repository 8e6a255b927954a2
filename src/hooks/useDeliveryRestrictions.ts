import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import type { DeliveryRestrictions } from '../types/services/notifications';
import { useServices } from './useServices';

/** Reads Android's delivery settings, again on each return from system settings. Null on iOS. */
export function useDeliveryRestrictions(): DeliveryRestrictions | null {
  const { device, systemSettings } = useServices();
  const [restrictions, setRestrictions] = useState<DeliveryRestrictions | null>(null);

  useEffect(() => {
    // A failed read keeps the previous result until the next resume.
    const readRestrictions = () =>
      systemSettings.getDeliveryRestrictions().then(setRestrictions, noop);
    readRestrictions();
    return device.onResume(readRestrictions);
  }, [device, systemSettings]);

  return restrictions;
}
