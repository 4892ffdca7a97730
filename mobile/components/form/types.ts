import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { Guard } from '@/hooks';
import type { Option } from '../ui';
import type { LinesOptions } from './LinesEditor';

/** A value that the form holds for itself. It is never sent, at any depth. */
export type LocalName = `_${string}`;

export type Values = Record<string, unknown>;

/** What has been entered so far. A blank field is undefined. */
export type Draft<Body> = { [Name in keyof Body]?: Body[Name] | null } & Record<LocalName, unknown>;

export interface CustomControl<Value> {
  value: Value;
  onChange: (value: unknown) => void;
  /** The error at a path under the field, such as `0.qty`. */
  errorAt: (path: string) => string | undefined;
}

interface Typed {
  placeholder?: string;
  autoFocus?: boolean;
  /** Beside the input. */
  trailing?: ReactNode;
  /** Chips under the input that fill it in. */
  suggestions?: readonly string[];
}

export type FieldKind =
  | ({
      type?:
        | 'text'
        | 'multiline'
        | 'email'
        | 'phone'
        | 'code'
        | 'barcode'
        | 'pin'
        | 'oneTimeCode'
        | 'decimal'
        | 'integer';
    } & Typed)
  | { type: 'switch' }
  | { type: 'choice'; options: readonly Option<unknown>[]; placeholder?: string }
  | { type: 'multi'; options: readonly Option<unknown>[] }
  | { type: 'date' | 'month'; min?: string; max?: string }
  /** One of the member's branches, at first the working one. */
  | { type: 'branch' }
  /** `pick` comes from `recordsOf`. `initialLabel` names the record that the form starts with. */
  | {
      type: 'picker';
      pick: (title: string) => Promise<Option | undefined>;
      initialLabel?: string | null;
      placeholder?: string;
    }
  | ({ type: 'lines' } & LinesOptions)
  /** Annotate the parameter with the value's type: `({ value }: CustomControl<string[]>)`. */
  | { type: 'custom'; render: (control: CustomControl<never>) => ReactNode };

export type Field<Name extends string = string> = FieldKind & {
  name: Name | LocalName;
  label: string;
  hint?: string;
  /** Starts a new card, under this heading. */
  section?: string;
  /** Shares a row with a neighbour that is `half` too. */
  half?: boolean;
  /** Whether it may be left blank. By default the schema decides. */
  optional?: boolean;
  /** Sent in place of a blank. */
  whenBlank?: unknown;
};

export type FieldList<Body> = (Field<keyof Body & string> | false | null | undefined)[];

export interface FormOptions<Body> {
  /** A field that is left out of the list is neither shown nor sent. */
  fields: FieldList<Body> | ((values: Draft<Body>) => FieldList<Body>);
  initial?: { [Name in keyof Body]?: unknown } | Record<LocalName, unknown>;
  /** The parts of the body that have no field. */
  fixed?: Partial<Body>;
  /** Reshapes the body before it is checked. */
  toBody?: (body: Body, values: Draft<Body>) => unknown;
  /** Messages by field, for rules that the schema cannot know. */
  check?: (values: Draft<Body>) => Record<string, string | false | undefined>;
}

/** What `Fields`, `FormScreen` and `FormDialog` draw. */
export interface AnyForm {
  control: Control<Values>;
  fields: Field[];
  /** By dotted path. */
  errors: Record<string, string>;
  /** What went wrong beyond any one field. */
  failure?: string;
  dirty: boolean;
  submitting: boolean;
  access?: Guard;
  /** Unlike `dirty`, false from the very moment of a save. */
  hasUnsaved: () => boolean;
  shownValue: (name: string) => unknown;
  focus: (name: string) => void;
  submit: () => Promise<void>;
}

export interface Form<Body, Checked = Body> extends AnyForm {
  values: Draft<Body>;
  /** The body as the schema reads it, while it is valid: for live totals and previews. */
  parsed: Checked | undefined;
  set: (name: (keyof Body & string) | LocalName, value: unknown) => void;
  /** Back to the initial values. */
  reset: () => void;
}
