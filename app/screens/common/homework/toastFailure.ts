import { toast } from '../../../components/overlays';

/** Options for `mutate`, where no form is there to show the error. */
export const toastFailure = { onError: (error: Error) => toast(error.message, { failed: true }) };
