// Tailwind reads these too: `bg-green-tint`, `text-green-ink`, `border-line`, `max-w-column`.

export const NEUTRALS = {
  ink: '#111827',
  /** Secondary text on white. */
  muted: '#6B7280',
  /** Secondary text on a tint. */
  soft: '#4B5563',
  line: '#E5E7EB',
  /** The outline of a field or an unticked box. */
  edge: '#8B93A1',
  fill: '#F3F4F6',
  mist: '#F9FAFB',
  white: '#FFFFFF',
  sun: '#FDE047',
  honey: '#FDE68A',
  blush: '#FFF5F9',
} as const;

const on = NEUTRALS.white;

/** `from`→`to` is the gradient and `on` the text over it. `ink` is the text over `tint`. */
export const HUES = {
  amber: { from: '#FBBF24', to: '#F59E0B', on: '#451A03', tint: '#FEF3C7', ink: '#92400E' },
  green: { from: '#04865E', to: '#065F46', on, tint: '#D1FAE5', ink: '#065F46' },
  indigo: { from: '#4F46E5', to: '#3730A3', on, tint: '#E0E7FF', ink: '#3730A3' },
  violet: { from: '#7C3AED', to: '#5B21B6', on, tint: '#EDE9FE', ink: '#5B21B6' },
  blue: { from: '#2563EB', to: '#1E40AF', on, tint: '#DBEAFE', ink: '#1E40AF' },
  pink: { from: '#DB2777', to: '#9D174D', on, tint: '#FCE7F3', ink: '#9D174D' },
  cyan: { from: '#0E7490', to: '#155E75', on, tint: '#CFFAFE', ink: '#155E75' },
  red: { from: '#DC2626', to: '#991B1B', on, tint: '#FEE2E2', ink: '#991B1B' },
  gray: { from: '#4B5563', to: '#1F2937', on, tint: '#F3F4F6', ink: '#374151' },
} as const;

export type Hue = keyof typeof HUES;

/** A colour for text or an icon: a neutral, a hue's ink, or what reads on a hue's gradient. */
export type Tone = keyof typeof NEUTRALS | Hue | `on-${Hue}`;

const TONES = Object.fromEntries([
  ...Object.entries(NEUTRALS),
  ...Object.entries(HUES).flatMap(([name, hue]) => [
    [name, hue.ink],
    [`on-${name}`, hue.on],
  ]),
]) as Record<Tone, string>;

export const colorOf = (tone: Tone) => TONES[tone];

const DECORATIVE_HUES = ['amber', 'blue', 'violet', 'cyan', 'pink', 'green', 'indigo'] as const;

/** A steady hue for a name or an id, where the colour itself means nothing. */
export function hueFor(key: string): Hue {
  const sum = Array.from(key).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return DECORATIVE_HUES[sum % DECORATIVE_HUES.length] ?? 'amber';
}

export const WIDTHS = { column: 640, wide: 1120, gutter: 20 } as const;

export const SHADOWS = {
  card: { boxShadow: '0 2px 10px rgba(17, 24, 39, 0.07)' },
  floating: { boxShadow: '0 6px 24px rgba(17, 24, 39, 0.18)' },
} as const;

export const glowOf = (hue: Hue) => ({ boxShadow: `0 5px 12px ${HUES[hue].from}47` });
