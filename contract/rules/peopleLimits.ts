/** The longest texts, in a form and in an imported file alike. */
export const LIMITS = { name: 60, displayName: 120, relation: 40, allergies: 300 };
