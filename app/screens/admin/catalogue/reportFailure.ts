import { toast } from '../../../components/overlays';

/** For a write that has no form to show its error in. */
export const reportFailure = { onError: (error: Error) => toast(error.message, { failed: true }) };
