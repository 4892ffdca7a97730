import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '../layout/Screen';
import { Fields, Submit, type SubmitProps } from './Fields';
import { useLeaveGuard } from './useLeaveGuard';

interface FormScreenProps extends ScreenProps, SubmitProps {
  /** Above the fields. `children` go below them, and `footer` above the button. */
  header?: ReactNode;
}

export function FormScreen(props: FormScreenProps) {
  const { form, header, children, footer } = props;
  useLeaveGuard(form.dirty, form.hasUnsaved);
  return (
    <Screen
      access={form.access}
      needsConnection={form.access !== undefined && !form.failure}
      {...props}
      footer={
        <>
          {footer}
          <Submit {...props} />
        </>
      }
    >
      {header}
      <Fields form={form} />
      {children}
    </Screen>
  );
}
