import { Text as NativeText } from 'react-native';
import type { TextProps } from 'react-native';
import type { Tone } from '../config/tokens';
import { useFormat } from '../i18n';
import { textStyleOf } from './textStyles';

const VARIANTS = {
  eyebrow: { size: 'text-[12px] leading-[16px] tracking-[1.2px]', weight: 'black', tone: 'muted' },
  title: { size: 'text-[30px] leading-[35px] tracking-[-0.6px]', weight: 'black', tone: 'ink' },
  subtitle: { size: 'text-[24px] leading-[29px] tracking-[-0.4px]', weight: 'black', tone: 'ink' },
  heading: { size: 'text-[20px] leading-[25px] tracking-[-0.3px]', weight: 'black', tone: 'ink' },
  subheading: {
    size: 'text-[17px] leading-[22px] tracking-[-0.2px]',
    weight: 'black',
    tone: 'ink',
  },
  label: { size: 'text-[15px] leading-[20px]', weight: 'bold', tone: 'ink' },
  body: { size: 'text-[15px] leading-[22px]', weight: 'regular', tone: 'ink' },
  caption: { size: 'text-[13px] leading-[18px]', weight: 'regular', tone: 'muted' },
  small: { size: 'text-[12px] leading-[16px]', weight: 'bold', tone: 'soft' },
} as const;

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: 'regular' | 'bold' | 'black';
  center?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
};

export default function Text({
  variant = 'body',
  tone,
  weight,
  center,
  level,
  className = '',
  style,
  children,
  ...rest
}: Props) {
  const look = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? 1.4 : 2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      className={`${look.size} ${center ? 'text-center' : ''} ${className}`}
      style={[textStyleOf(weight ?? look.weight, tone ?? look.tone), style]}
    >
      {variant === 'eyebrow' && typeof children === 'string' ? (
        <Capitals text={children} />
      ) : (
        children
      )}
    </NativeText>
  );
}

function Capitals({ text }: { text: string }) {
  return useFormat().capitals(text);
}
