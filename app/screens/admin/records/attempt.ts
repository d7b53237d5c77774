import { confirm, toast, type Question } from '../../../components/overlays';

/** Runs an action that has no form: asks first when given a question, and shows a failure. */
export async function attempt(action: () => Promise<unknown>, question?: Question) {
  if (question && !(await confirm(question))) return;
  await action().catch((error: Error) => toast(error.message, { failed: true }));
}
