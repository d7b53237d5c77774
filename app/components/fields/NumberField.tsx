import TypedField, { type TypedFieldProps } from './TypedField';

const readNumber = (typed: string) =>
  /^\d{1,9}([.,]\d+)?$/.test(typed.trim()) ? Number(typed.replace(',', '.')) : null;

export default function NumberField(props: TypedFieldProps<number>) {
  return <TypedField {...props} read={readNumber} />;
}
