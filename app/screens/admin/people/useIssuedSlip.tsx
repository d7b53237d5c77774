import type { SignInSlip } from '@kp/contract/api/rosterImport';
import { useRef, useState } from 'react';
import SlipSheet from './SlipSheet';

/** A form closes itself after a save. One that issued a password gives way to its slip instead. */
export function useIssuedSlip(onClose: () => void) {
  const [slip, setSlip] = useState<SignInSlip>();
  const issued = useRef(false);
  return {
    slipSheet: slip && <SlipSheet slip={slip} onClose={onClose} />,
    showSlip(next: SignInSlip) {
      issued.current = true;
      setSlip(next);
    },
    closeUnlessIssued() {
      if (!issued.current) onClose();
    },
  };
}
